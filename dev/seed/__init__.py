"""Sample data for development and tests."""
