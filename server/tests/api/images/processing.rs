use image::{ImageEncoder, ImageFormat, Rgb, RgbImage, RgbaImage, codecs::jpeg::JpegEncoder};
use reqwest::multipart::Form;

use crate::support::{TestShop, build_png, encode_image};

const WHITE: Rgb<u8> = Rgb([255; 3]);
const BLACK: Rgb<u8> = Rgb([0; 3]);

/// Uploads `contents` and returns the stored file.
async fn store_image(contents: Vec<u8>) -> Vec<u8> {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let product = shop.post_image(product_id, contents).await.expect_success();
    let response = shop.fetch_image(&product["imageUrls"][0]).await;
    response.bytes().await.unwrap().into()
}

async fn assert_rejected(contents: Vec<u8>, expected_cause: &str) {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let response = shop.post_image(product_id, contents).await;
    response.assert_invalid_field("image");
    let message = response.body["message"].as_str().unwrap();
    assert!(message.contains(expected_cause), "{message}");
}

fn decode_image(contents: &[u8]) -> RgbImage {
    image::load_from_memory(contents).unwrap().into_rgb8()
}

/// A JPEG whose left half is white, with EXIF orientation 6 and a GPS tag.
fn build_camera_jpeg(width: u32, height: u32) -> Vec<u8> {
    let exif: [&[u8]; 4] = [
        b"MM\0\x2a\0\0\0\x08\0\x02",           // big-endian TIFF, two entries
        b"\x01\x12\0\x03\0\0\0\x01\0\x06\0\0", // Orientation: rotate 90° clockwise
        b"\x88\x25\0\x04\0\0\0\x01\0\0\0\x26\0\0\0\0", // GPS directory at offset 38
        b"\0\x01\0\x01\0\x02\0\0\0\x02N\0\0\0\0\0\0\0", // GPSLatitudeRef: N
    ];
    let image = RgbImage::from_fn(
        width,
        height,
        |x, _| if x < width / 2 { WHITE } else { BLACK },
    );
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(exif.concat()).unwrap();
    encoder.encode_image(&image).unwrap();
    jpeg
}

fn has_exif_segment(jpeg: &[u8]) -> bool {
    jpeg.windows(6).any(|window| window == b"Exif\0\0")
}

#[tokio::test]
async fn each_supported_format_is_detected_by_content() {
    for format in [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP] {
        let stored = store_image(encode_image(RgbImage::new(8, 8), format)).await;

        assert_eq!(image::guess_format(&stored).unwrap(), ImageFormat::Jpeg);
    }
}

#[tokio::test]
async fn large_image_is_reduced_to_1200_pixels() {
    let stored = store_image(build_camera_jpeg(4000, 3000)).await;

    assert_eq!(decode_image(&stored).dimensions(), (900, 1200));
}

#[tokio::test]
async fn small_image_is_not_enlarged() {
    let stored = store_image(build_png(40, 30)).await;

    assert_eq!(decode_image(&stored).dimensions(), (40, 30));
}

#[tokio::test]
async fn thumbnail_is_300_pixels() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    let upload_response = shop.post_image(product_id, build_png(400, 200)).await;

    let response = shop
        .fetch_image(&upload_response.body["thumbnailUrl"])
        .await;
    let thumbnail = decode_image(&response.bytes().await.unwrap());
    assert_eq!(thumbnail.dimensions(), (300, 150));
}

#[tokio::test]
async fn exif_orientation_is_applied() {
    let stored = store_image(build_camera_jpeg(64, 48)).await;

    let image = decode_image(&stored);
    assert_eq!(image.dimensions(), (48, 64));
    assert_eq!((image[(24, 0)], image[(24, 63)]), (WHITE, BLACK));
}

#[tokio::test]
async fn metadata_is_removed() {
    let upload = build_camera_jpeg(64, 48);
    assert!(has_exif_segment(&upload));

    let stored = store_image(upload).await;

    assert!(!has_exif_segment(&stored));
}

#[tokio::test]
async fn transparency_becomes_white() {
    let stored = store_image(encode_image(RgbaImage::new(8, 8), ImageFormat::Png)).await;

    assert_eq!(decode_image(&stored)[(0, 0)], WHITE);
}

#[tokio::test]
async fn image_over_8000_pixels_is_rejected() {
    assert_rejected(build_png(8001, 1), "8,000 pixels").await;
}

#[tokio::test]
async fn heic_file_is_rejected() {
    assert_rejected(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".into(), "HEIC").await;
}

#[tokio::test]
async fn file_that_is_not_an_image_is_rejected() {
    for contents in ["", "<svg/>", "GIF89a"] {
        assert_rejected(contents.into(), "not a JPEG, PNG or WebP").await;
    }
}

#[tokio::test]
async fn truncated_image_is_rejected() {
    let image = RgbImage::from_fn(128, 128, |x, y| Rgb([(x * y) as u8; 3]));

    for format in [ImageFormat::Png, ImageFormat::WebP, ImageFormat::Jpeg] {
        let mut contents = encode_image(image.clone(), format);
        contents.truncate(contents.len() / 2);

        assert_rejected(contents, "damaged").await;
    }
}

#[tokio::test]
async fn file_size_is_limited_to_10_mib() {
    let (shop, product_id) = TestShop::spawn_with_product().await;

    for (byte_count, expected_status) in [(10 * 1024 * 1024, 201), (10 * 1024 * 1024 + 1, 413)] {
        let mut contents = build_png(8, 8);
        contents.resize(byte_count, 0);

        let response = shop.post_image(product_id, contents).await;

        assert_eq!(response.status, expected_status);
    }
}

#[tokio::test]
async fn form_without_an_image_is_rejected() {
    let (shop, product_id) = TestShop::spawn_with_product().await;
    let form = Form::new().text("idempotencyKey", "key");

    let response = shop.post_upload_form(product_id, form).await;

    response.assert_invalid_field("image");
}
