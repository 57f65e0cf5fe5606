use std::{
    fs::File,
    io::{Cursor, Read},
};

use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, ImageResult, Limits, Rgba,
    RgbaImage, codecs::jpeg::JpegEncoder, error::LimitErrorKind, imageops,
};
use tokio::sync::Semaphore;
use zune_jpeg::{JpegDecoder, zune_core::options::DecoderOptions};

use super::model::EncodedImage;
use crate::{
    blocking::run_blocking_task,
    error::{ApiError, ApiResult},
};

const MAX_SOURCE_SIDE: u32 = 8000;
/// The largest source image at four bytes a pixel.
const MAX_DECODED_BYTES: u64 = 4 * (MAX_SOURCE_SIDE as u64).pow(2);
const MAX_STORED_SIDE: u32 = 1200;
const MAX_THUMBNAIL_SIDE: u32 = 300;
const JPEG_QUALITY: u8 = 85;
/// Bytes 4 to 12 of a HEIC file.
const HEIC_SIGNATURES: [&[u8]; 3] = [b"ftypheic", b"ftypheix", b"ftypmif1"];
const CORRUPT_IMAGE_MESSAGE: &str = "This photo is damaged and cannot be read. Choose another";

/// One image at a time, because a decoder's own buffers add a multiple of `MAX_DECODED_BYTES`.
static PROCESSING_PERMITS: Semaphore = Semaphore::const_new(1);

/// Encodes the upload again from its pixels, which discards all metadata.
pub async fn process_image(mut file: File) -> ApiResult<EncodedImage> {
    run_blocking_task(&PROCESSING_PERMITS, move || {
        let mut contents = Vec::new();
        file.read_to_end(&mut contents)?;
        let format = detect_format(&contents)?;
        let image = decode_image(&contents, format).map_err(describe_decoding_error)?;
        if format == ImageFormat::Jpeg && !is_intact_jpeg(&contents) {
            return Err(ApiError::from_field("image", CORRUPT_IMAGE_MESSAGE));
        }
        Ok(EncodedImage {
            full_size_jpeg: encode_jpeg(&image)?,
            thumbnail_jpeg: encode_jpeg(&shrink_image(image, MAX_THUMBNAIL_SIDE))?,
        })
    })
    .await?
}

fn detect_format(contents: &[u8]) -> ApiResult<ImageFormat> {
    let is_heic = contents
        .get(4..12)
        .is_some_and(|signature| HEIC_SIGNATURES.contains(&signature));
    let message = match image::guess_format(contents) {
        Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png | ImageFormat::WebP)) => {
            return Ok(format);
        }
        _ if is_heic => "HEIC photos are not supported. Choose a JPEG, PNG or WebP photo",
        _ => "This file is not a JPEG, PNG or WebP photo",
    };
    Err(ApiError::from_field("image", message))
}

/// Returns the image upright, opaque and no larger than `MAX_STORED_SIDE`.
fn decode_image(contents: &[u8], format: ImageFormat) -> ImageResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SOURCE_SIDE);
    limits.max_image_height = Some(MAX_SOURCE_SIDE);
    limits.max_alloc = Some(MAX_DECODED_BYTES);

    let mut reader = ImageReader::with_format(Cursor::new(contents), format);
    reader.limits(limits.clone());
    let mut decoder = reader.into_decoder()?;
    limits.reserve(decoder.total_bytes())?;
    let orientation = decoder.orientation()?;

    let mut image = shrink_image(DynamicImage::from_decoder(decoder)?, MAX_STORED_SIDE);
    image.apply_orientation(orientation);
    Ok(remove_transparency(image))
}

/// `image` decodes JPEG leniently and fills the missing part of a truncated file with grey.
fn is_intact_jpeg(contents: &[u8]) -> bool {
    let options = DecoderOptions::default().set_strict_mode(true);
    let mut decoder = JpegDecoder::new_with_options(Cursor::new(contents), options);
    decoder.decode().is_ok()
}

fn describe_decoding_error(error: ImageError) -> ApiError {
    let message = match error {
        ImageError::Limits(error) if error.kind() == LimitErrorKind::DimensionError => {
            "This photo is too large. Choose one of up to 8,000 pixels a side"
        }
        ImageError::Limits(_) => "This photo has too much detail to process. Choose a smaller one",
        _ => CORRUPT_IMAGE_MESSAGE,
    };
    ApiError::from_field("image", message)
}

fn shrink_image(image: DynamicImage, max_side: u32) -> DynamicImage {
    // `thumbnail` would enlarge a smaller image.
    if image.width().max(image.height()) <= max_side {
        return image;
    }
    image.thumbnail(max_side, max_side)
}

/// JPEG has no alpha channel, and dropping it would turn transparent areas black.
fn remove_transparency(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image;
    }
    let mut background = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut background, &image.into_rgba8(), 0, 0);
    background.into()
}

fn encode_jpeg(image: &DynamicImage) -> anyhow::Result<Vec<u8>> {
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(&image.to_rgb8())?;
    Ok(jpeg)
}
