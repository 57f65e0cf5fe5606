use std::{io, path::Path, sync::Arc, time::SystemTime};

use tokio::{
    fs::{self, File},
    io::AsyncWriteExt,
    task::spawn_blocking,
};
use uuid::Uuid;

use super::model::{EncodedImage, ImageFile};

const PARTIAL_SUFFIX: &str = ".partial";

pub struct StoredFile {
    pub image_id: Uuid,
    pub file_name: String,
}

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

    /// Stores both files durably and returns the new image's id.
    pub async fn write_image(&self, image: &EncodedImage) -> io::Result<Uuid> {
        let image_id = Uuid::new_v4();
        self.write_file(ImageFile::FullSize(image_id), &image.full_size_jpeg)
            .await?;
        self.write_file(ImageFile::Thumbnail(image_id), &image.thumbnail_jpeg)
            .await?;
        File::open(&self.directory).await?.sync_all().await?;
        Ok(image_id)
    }

    pub async fn read_file(&self, file: ImageFile) -> io::Result<Vec<u8>> {
        fs::read(self.directory.join(file.to_file_name())).await
    }

    /// Lists the image files last modified before `cutoff`, partly written ones included.
    pub async fn list_files_before(&self, cutoff: SystemTime) -> io::Result<Vec<StoredFile>> {
        let mut files = Vec::new();
        let mut entries = fs::read_dir(&self.directory).await?;
        while let Some(entry) = entries.next_entry().await? {
            let file_name = entry.file_name().to_string_lossy().into_owned();
            // Metadata is missing when another server has just deleted the file.
            if let Some(file) =
                ImageFile::from_file_name(file_name.trim_end_matches(PARTIAL_SUFFIX))
                && let Ok(metadata) = entry.metadata().await
                && metadata.modified()? < cutoff
            {
                files.push(StoredFile {
                    image_id: file.to_image_id(),
                    file_name,
                });
            }
        }
        Ok(files)
    }

    pub async fn delete_images(&self, image_ids: &[Uuid]) {
        for &image_id in image_ids {
            for file in [
                ImageFile::FullSize(image_id),
                ImageFile::Thumbnail(image_id),
            ] {
                self.delete_file(&file.to_file_name()).await;
            }
        }
    }

    /// Only logs a failure: no row refers to the file, so the cleanup job tries again.
    pub async fn delete_file(&self, file_name: &str) {
        if let Err(error) = fs::remove_file(self.directory.join(file_name)).await {
            tracing::warn!(%error, file_name, "cannot delete image file");
        }
    }

    /// Renames into place, so that no reader sees a partial file.
    async fn write_file(&self, file: ImageFile, contents: &[u8]) -> io::Result<()> {
        let file_name = file.to_file_name();
        let partial_path = self.directory.join(format!("{file_name}{PARTIAL_SUFFIX}"));
        let mut partial_file = File::create_new(&partial_path).await?;
        partial_file.write_all(contents).await?;
        partial_file.flush().await?;
        partial_file.sync_all().await?;
        fs::rename(partial_path, self.directory.join(file_name)).await
    }
}
