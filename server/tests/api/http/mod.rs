mod compression;
mod errors;
