import io
from pathlib import Path

from PIL import Image


def create_jpeg(width: int = 800, height: int = 600) -> bytes:
    output = io.BytesIO()
    Image.linear_gradient("L").resize((width, height)).convert("RGB").save(output, "JPEG")
    return output.getvalue()


def create_pdf(size_bytes: int = 1_000) -> bytes:
    return b"%PDF-1.7\n".ljust(size_bytes)


def list_files(directory: Path) -> list[Path]:
    return [path for path in directory.rglob("*") if path.is_file()]
