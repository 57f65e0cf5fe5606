use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

/// One of the two stored files of an image.
#[derive(Clone, Copy)]
pub enum ImageFile {
    FullSize(Uuid),
    Thumbnail(Uuid),
}

impl ImageFile {
    pub fn from_file_name(file_name: &str) -> Option<Self> {
        let stem = file_name.strip_suffix(".jpg")?;
        match stem.strip_suffix("-thumbnail") {
            Some(image_id) => image_id.parse().ok().map(Self::Thumbnail),
            None => stem.parse().ok().map(Self::FullSize),
        }
    }

    pub fn to_file_name(self) -> String {
        match self {
            Self::FullSize(image_id) => format!("{image_id}.jpg"),
            Self::Thumbnail(image_id) => format!("{image_id}-thumbnail.jpg"),
        }
    }

    pub fn to_url(self) -> String {
        format!("/images/{}", self.to_file_name())
    }

    pub fn to_image_id(self) -> Uuid {
        let (Self::FullSize(image_id) | Self::Thumbnail(image_id)) = self;
        image_id
    }
}

pub struct EncodedImage {
    pub full_size_jpeg: Vec<u8>,
    pub thumbnail_jpeg: Vec<u8>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ReorderProductImagesRequest {
    /// All of the product's `imageUrls` in their new order, the cover first.
    pub image_urls: Vec<String>,
}
