mod export;
mod periods;
mod summary;
mod sums;
