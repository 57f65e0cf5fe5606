use std::{io, path::Path, sync::Arc};

use tokio::{
    fs::{self, File},
    io::AsyncWriteExt,
    task::spawn_blocking,
};
use uuid::Uuid;

use super::model::{EncodedImage, ImageFile};

const PARTIAL_EXTENSION: &str = "partial";

/// The image directory, which all server instances share.
#[derive(Clone)]
pub struct ImageStorage {
    directory: Arc<Path>,
}

impl ImageStorage {
    pub async fn open(directory: &Path) -> io::Result<Self> {
        fs::create_dir_all(directory).await?;
        Ok(Self {
            directory: directory.into(),
        })
    }

    /// Creates an unnamed file, which the operating system deletes when it is closed.
    pub async fn create_temporary_file(&self) -> io::Result<File> {
        let directory = self.directory.clone();
        let file = spawn_blocking(|| tempfile::tempfile_in(directory)).await??;
        Ok(file.into())
    }

    /// Stores both files durably.
    pub async fn write_image(&self, image_id: Uuid, image: &EncodedImage) -> io::Result<()> {
        self.write_file(ImageFile::FullSize(image_id), &image.full_size_jpeg)
            .await?;
        self.write_file(ImageFile::Thumbnail(image_id), &image.thumbnail_jpeg)
            .await?;
        File::open(&self.directory).await?.sync_all().await
    }

    pub async fn read_file(&self, file: ImageFile) -> io::Result<Vec<u8>> {
        fs::read(self.directory.join(file.to_file_name())).await
    }

    /// Deletes whichever of the image's complete and partial files exist.
    pub async fn delete_image(&self, image_id: Uuid) -> io::Result<()> {
        for file in [
            ImageFile::FullSize(image_id),
            ImageFile::Thumbnail(image_id),
        ] {
            let path = self.directory.join(file.to_file_name());
            remove_file_if_exists(&path.with_extension(PARTIAL_EXTENSION)).await?;
            remove_file_if_exists(&path).await?;
        }
        Ok(())
    }

    /// Renames into place, so that no reader sees a partial file.
    async fn write_file(&self, file: ImageFile, contents: &[u8]) -> io::Result<()> {
        let path = self.directory.join(file.to_file_name());
        let partial_path = path.with_extension(PARTIAL_EXTENSION);
        let mut partial_file = File::create_new(&partial_path).await?;
        partial_file.write_all(contents).await?;
        partial_file.flush().await?;
        partial_file.sync_all().await?;
        fs::rename(partial_path, path).await
    }
}

async fn remove_file_if_exists(path: &Path) -> io::Result<()> {
    match fs::remove_file(path).await {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
        result => result,
    }
}
