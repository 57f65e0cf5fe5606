use axum::{Router, extract::DefaultBodyLimit};
use tower_http::{CompressionLevel, compression::CompressionLayer, trace::TraceLayer};
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::{
    auth,
    config::Config,
    customers, dashboard, devices,
    error::ApiError,
    health,
    http::{
        extract::MAX_JSON_BODY_BYTES,
        openapi::{ApiDocument, add_error_responses},
    },
    images, inquiries, live, notices, orders, payments, products, reports, shops,
    state::AppState,
    stock,
};

pub fn build_router(config: &Config, state: AppState) -> Router {
    Router::from(merge_feature_routes())
        .fallback(async || ApiError::NotFound("page"))
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(config.client_ip_source.clone().into_extension())
        .layer(CompressionLayer::new().quality(CompressionLevel::Fastest))
        .layer(TraceLayer::new_for_http())
        .with_state(state)
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = merge_feature_routes().into_openapi();
    // utoipa emits a license with an empty name when Cargo.toml declares none.
    document.info.license = None;
    add_error_responses(&mut document);
    document
}

fn merge_feature_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(auth::build_routes())
        .merge(customers::build_routes())
        .merge(dashboard::build_routes())
        .merge(devices::build_routes())
        .merge(health::build_routes())
        .merge(images::build_routes())
        .merge(inquiries::build_routes())
        .merge(live::build_routes())
        .merge(notices::build_routes())
        .merge(orders::build_routes())
        .merge(payments::build_routes())
        .merge(products::build_routes())
        .merge(reports::build_routes())
        .merge(shops::build_routes())
        .merge(stock::build_routes())
}
