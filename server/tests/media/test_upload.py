import io
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest
from PIL import Image

from dev.server.documents import build_pdf_attachment, build_photo
from holdall.accounts import plans
from holdall.sync.record_schemas import MAX_FILE_BYTES
from tests.support.devices import Device, edit_record, get_error, soft_delete
from tests.support.files import create_jpeg, create_pdf, list_files


@pytest.fixture
def small_quota(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(plans, "FREE", plans.Plan("free", thing_limit=50, quota_bytes=5_000))


def create_oversized_jpeg(edge_pixels: int) -> bytes:
    """Return a small file whose frame header declares a square of `edge_pixels`."""
    jpeg = create_jpeg()
    size_offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:size_offset] + edge_pixels.to_bytes(2) * 2 + jpeg[size_offset + 4 :]


def test_usage_is_split_and_excludes_thumbnails(phone: Device) -> None:
    photo, pdf = phone.add_file(create_jpeg()), phone.add_file(create_pdf())

    account = phone.get_account()

    assert (account["photoBytes"], account["fileBytes"]) == (photo["bytes"], pdf["bytes"])
    assert account["storageUsedBytes"] == photo["bytes"] + pdf["bytes"]


def test_a_thumbnail_fits_512_pixels(phone: Device) -> None:
    photo = phone.add_file(create_jpeg(2048, 1024))

    assert Image.open(io.BytesIO(phone.download_file(photo, "thumbnail").content)).size == (
        512,
        256,
    )


def test_a_pdf_has_no_thumbnail(phone: Device) -> None:
    assert phone.download_file(phone.add_file(create_pdf()), "thumbnail").status_code == 404


def test_a_download_is_private_and_not_sniffed(phone: Device) -> None:
    headers = phone.download_file(phone.add_file(create_pdf())).headers

    assert headers["Content-Type"] == "application/pdf"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"].startswith("private")


def test_an_edit_of_an_attachment_keeps_its_file(phone: Device) -> None:
    pdf = phone.add_file(create_pdf())

    phone.push_changes(attachments=[edit_record(pdf, sortIndex=1, remoteKey=None)])

    assert phone.pull_changes()[pdf["id"]]["remoteKey"] == pdf["remoteKey"]


def test_the_files_of_a_deleted_thing_still_count(phone: Device) -> None:
    thing = phone.add_thing()
    pdf = phone.add_file(create_pdf(), thing)

    phone.push_thing(soft_delete(thing))

    assert phone.get_account()["storageUsedBytes"] == pdf["bytes"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<script>alert(1)</script>", id="HTML"),
        pytest.param(create_pdf(), id="a PDF for a photo"),
        pytest.param(create_jpeg()[:2_000], id="a truncated JPEG"),
        pytest.param(b"\xff\xd8\xff" + bytes(100), id="only a JPEG signature"),
        pytest.param(create_oversized_jpeg(6_000), id="36 megapixels"),
        pytest.param(create_oversized_jpeg(60_000), id="3,600 megapixels"),
    ],
)
def test_unsupported_content_is_refused(
    phone: Device, media_directory: Path, content: bytes
) -> None:
    photo = build_photo(phone.add_thing(), len(content))
    phone.push_changes(attachments=[photo])

    assert get_error(phone.upload_file(photo, content)) == (415, "unsupported_media")
    assert list_files(media_directory) == []


def test_a_truncated_pdf_is_refused(phone: Device) -> None:
    pdf = phone.add_attachment(create_pdf(1_000))

    assert get_error(phone.upload_file(pdf, create_pdf(600))) == (422, "invalid_request")


def test_a_truncated_multipart_body_is_refused(phone: Device, media_directory: Path) -> None:
    pdf = phone.add_attachment(create_pdf())
    request = phone.client.build_request(
        "POST", "/media", data={"attachmentId": pdf["id"]}, files={"file": ("a", create_pdf())}
    )
    headers = phone.user.headers | {"Content-Type": request.headers["Content-Type"]}

    response = phone.client.post("/media", headers=headers, content=request.read()[:-500])

    assert response.is_client_error
    assert list_files(media_directory) == []


@pytest.mark.parametrize(
    ("size_bytes", "status"), [(MAX_FILE_BYTES, 200), (2 * MAX_FILE_BYTES, 413)]
)
def test_a_file_may_have_25_megabytes(phone: Device, size_bytes: int, status: int) -> None:
    pdf = build_pdf_attachment(phone.add_thing(), MAX_FILE_BYTES)
    phone.push_changes(attachments=[pdf])

    assert phone.upload_file(pdf, create_pdf(size_bytes)).status_code == status


def test_too_large_differs_from_over_quota(phone: Device) -> None:
    pdf = phone.add_attachment(create_pdf())

    assert get_error(phone.upload_file(pdf, create_pdf(MAX_FILE_BYTES + 1))) == (413, "too_large")


@pytest.mark.usefixtures("small_quota")
def test_an_upload_over_the_quota_is_refused(phone: Device, media_directory: Path) -> None:
    pdf = phone.add_attachment(create_pdf(5_001))

    assert get_error(phone.upload_file(pdf, create_pdf(5_001))) == (413, "over_quota")
    assert list_files(media_directory) == []


@pytest.mark.usefixtures("small_quota")
def test_a_retry_succeeds_when_the_quota_is_full(phone: Device) -> None:
    pdf = phone.add_file(create_pdf(5_000))

    assert phone.upload_file(pdf, create_pdf(5_000)).status_code == 200


@pytest.mark.usefixtures("small_quota")
def test_twenty_parallel_uploads_cannot_pass_the_quota(phone: Device) -> None:
    thing, content = phone.add_thing(), create_pdf(1_000)
    pdfs = [phone.add_attachment(content, thing) for _ in range(20)]

    with ThreadPoolExecutor(20) as pool:
        statuses = Counter(pool.map(lambda pdf: phone.upload_file(pdf, content).status_code, pdfs))

    assert statuses == {200: 5, 413: 15}
    assert phone.get_account()["storageUsedBytes"] == 5_000


def test_a_deleted_attachment_takes_no_upload(phone: Device) -> None:
    pdf = phone.add_attachment(create_pdf())
    phone.push_changes(attachments=[soft_delete(pdf)])

    assert get_error(phone.upload_file(pdf, create_pdf())) == (404, "not_found")


def test_a_pdf_is_not_compressed_again(phone: Device) -> None:
    response = phone.download_file(phone.add_file(create_pdf(100_000)))

    assert "Content-Encoding" not in response.headers
    assert response.headers["Content-Length"] == "100000"
