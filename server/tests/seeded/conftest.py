import os
import subprocess
import sys

import pytest

from dareecha.migrations.runner import upgrade_database
from devtools.databases import create_temporary_database
from devtools.server_process import SERVER_DIRECTORY
from devtools.settings import build_environment, build_test_settings


@pytest.fixture
def seeded_settings(tmp_path):
    """Settings of a database of its own that holds the development sample data."""
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        settings = build_test_settings(database_url=database_url, media_directory=tmp_path)
        seed_environment = {"PYTHONPATH": str(SERVER_DIRECTORY.parent / "dev"), "SEED_PIN": "1234"}
        subprocess.run(
            [sys.executable, "-m", "seed"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | build_environment(settings) | seed_environment,
            check=True,
        )
        yield settings
