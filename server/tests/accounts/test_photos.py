from io import BytesIO

import pytest
from PIL import ExifTags, Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


RED_JPEG = encode_image(Image.new("RGB", (800, 600), "red"))


def upload_photo(user, content):
    return user.client.put("/account/photo", files={"photo": ("photo.jpg", content)})


def download_photo(client, upload_response):
    return Image.open(BytesIO(client.get(upload_response.json()["photoPath"]).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "AVIF"])
def test_photo_is_served_as_a_small_square_jpeg(client, maya, image_format):
    content = encode_image(Image.new("RGB", (800, 600), "red"), image_format)

    photo = download_photo(client, upload_photo(maya, content))

    assert (photo.format, photo.size) == ("JPEG", (512, 512))
    assert photo.getpixel((256, 256)) == pytest.approx((255, 0, 0), abs=8)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_sideways_photo_is_rotated_upright(client, maya, image_format):
    image = Image.new("RGB", (600, 600), "blue")
    image.paste("red", (0, 0, 300, 600))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6  # The left edge belongs at the top.
    content = encode_image(image, image_format, exif=exif.tobytes())

    photo = download_photo(client, upload_photo(maya, content))

    assert photo.getpixel((400, 100)) == pytest.approx((255, 0, 0), abs=8)
    assert photo.getpixel((100, 400)) == pytest.approx((0, 0, 255), abs=8)


def test_metadata_is_stripped(client, maya):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(Image.new("RGB", (64, 64)), exif=exif, comment="private", xmp=b"private")

    photo_path = upload_photo(maya, content).json()["photoPath"]

    assert b"private" not in client.get(photo_path).raise_for_status().content


def test_transparent_area_becomes_white(client, maya):
    content = encode_image(Image.new("RGBA", (64, 64), (0, 0, 0, 0)), "PNG")

    assert download_photo(client, upload_photo(maya, content)).getpixel((0, 0)) == (255, 255, 255)


def test_new_photo_replaces_the_old_file(maya, settings):
    upload_photo(maya, RED_JPEG)

    photo_path = upload_photo(maya, RED_JPEG).json()["photoPath"]

    assert [f"/photos/{file.stem}" for file in settings.upload_directory.iterdir()] == [photo_path]


def test_deleted_photo_is_neither_stored_nor_served(client, maya, settings):
    photo_path = upload_photo(maya, RED_JPEG).json()["photoPath"]

    maya.client.delete("/account/photo")

    assert client.get(photo_path).status_code == 404
    assert list(settings.upload_directory.iterdir()) == []


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b"<svg></svg>", RED_JPEG[:1000]],
    ids=["empty", "pdf", "svg", "truncated"],
)
def test_unreadable_file_is_refused(maya, content):
    response = upload_photo(maya, content)

    assert (response.status_code, response.json()["code"]) == (422, "unreadable_photo")


def test_refused_upload_keeps_the_current_photo(client, maya):
    photo_path = upload_photo(maya, RED_JPEG).json()["photoPath"]

    upload_photo(maya, b"%PDF-1.7")

    assert client.get(photo_path).status_code == 200


def test_photo_over_the_pixel_limit_is_refused(maya):
    response = upload_photo(maya, encode_image(Image.new("1", (10_000, 5_001)), "PNG"))

    assert response.json()["fields"] == {"photo": "Photos can be up to 50 megapixels."}


@pytest.mark.parametrize("excess_bytes", [1, 2**20])
def test_photo_over_the_size_limit_is_refused(maya, excess_bytes):
    response = upload_photo(maya, RED_JPEG.ljust(15 * 2**20 + excess_bytes, b"\x00"))

    assert response.status_code == 413
    assert response.json()["message"] == "Photos can be up to 15 MB."
