use std::{fs, io::Cursor};

use image::{DynamicImage, ImageFormat, RgbImage};
use reqwest::{
    Method, Response,
    multipart::{Form, Part},
};
use serde_json::Value;
use uuid::Uuid;

use super::{client::TestResponse, shop::TestShop};

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut contents = Cursor::new(Vec::new());
    image.into().write_to(&mut contents, format).unwrap();
    contents.into_inner()
}

pub fn build_png(width: u32, height: u32) -> Vec<u8> {
    encode_image(RgbImage::new(width, height), ImageFormat::Png)
}

/// The file name claims JPEG whatever `contents` is, because the server must not trust it.
pub fn build_upload_form(contents: Vec<u8>) -> Form {
    Form::new().part("image", Part::bytes(contents).file_name("photo.jpg"))
}

impl TestShop {
    pub async fn post_upload_form(&self, product_id: Uuid, form: Form) -> TestResponse {
        let path = format!("/products/{product_id}/images");
        TestResponse::fetch(self.api.build_request(Method::POST, &path).multipart(form)).await
    }

    pub async fn post_image(&self, product_id: Uuid, contents: Vec<u8>) -> TestResponse {
        let form = build_upload_form(contents);
        self.post_upload_form(product_id, form).await
    }

    /// Appends a small image and returns its URL.
    pub async fn add_image(&self, product_id: Uuid) -> Value {
        let response = self.post_image(product_id, build_png(8, 8)).await;
        let product = response.expect_success();
        let image_urls = product["imageUrls"].as_array().unwrap();
        image_urls.last().unwrap().clone()
    }

    pub async fn delete_image(&self, product_id: Uuid, url: &Value) -> TestResponse {
        let path = format!("/products/{product_id}{}", url.as_str().unwrap());
        self.api.delete(&path).await
    }

    /// Downloads without a token.
    pub async fn fetch_image(&self, url: &Value) -> Response {
        let request = self
            .app
            .api
            .build_request(Method::GET, url.as_str().unwrap());
        request.send().await.unwrap()
    }

    pub fn count_image_files(&self) -> usize {
        fs::read_dir(&self.app.image_directory).unwrap().count()
    }
}
