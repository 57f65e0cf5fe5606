mod gallery;
mod processing;
