"""Support code of the tests and benchmarks. Not part of the wheel."""
