import os
import subprocess
import sys
from pathlib import Path

import pytest
from pydantic import ValidationError

from holdall.settings import SERVER_DIRECTORY, Settings


def load_settings(settings: Settings, public_url: str) -> Settings:
    values = settings.model_dump()
    values["public_url"] = public_url
    return Settings(_env_file=None, **values)


@pytest.mark.parametrize(
    "url", ["https://example.com", "http://127.0.0.1:8000", "http://localhost"]
)
def test_the_public_url_is_https_or_loopback(settings: Settings, url: str) -> None:
    assert str(load_settings(settings, url).public_url) == f"{url}/"


@pytest.mark.parametrize("url", ["http://example.com", "https://example.com/holdall"])
def test_an_unencrypted_or_nested_public_url_is_refused(settings: Settings, url: str) -> None:
    with pytest.raises(ValidationError, match="PUBLIC_URL"):
        load_settings(settings, url)


def test_the_default_media_directory_is_independent_of_the_working_directory(
    tmp_path: Path,
) -> None:
    script = "from holdall.settings import *; print(Settings.model_fields['media_url'].default)"
    environment = os.environ | {"PYTHONPATH": str(SERVER_DIRECTORY)}

    output = subprocess.check_output([sys.executable, "-c", script], cwd=tmp_path, env=environment)

    assert output.decode().strip() == (SERVER_DIRECTORY / "media").as_uri()
