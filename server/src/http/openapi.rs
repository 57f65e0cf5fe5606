use utoipa::{
    Modify, OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use super::error_response::ErrorBody;
use crate::live::{LiveClientMessage, LiveEvent};

#[derive(OpenApi)]
#[openapi(
    info(title = "Anjeer API"),
    components(schemas(ErrorBody, LiveClientMessage, LiveEvent)),
    modifiers(&SessionTokenScheme),
    security(("sessionToken" = [])),
)]
pub struct ApiDocument;

struct SessionTokenScheme;

impl Modify for SessionTokenScheme {
    fn modify(&self, document: &mut openapi::OpenApi) {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        let components = document.components.get_or_insert_default();
        components.add_security_scheme("sessionToken", scheme);
    }
}

/// Declares `ErrorBody` for every operation, so that handlers list only their own conflicts.
pub fn add_error_responses(document: &mut openapi::OpenApi) {
    let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let response = ResponseBuilder::new()
        .description("The request failed")
        .content("application/json", content)
        .build();

    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("4XX".to_owned(), response.clone().into());
            responses.insert("5XX".to_owned(), response.clone().into());
        }
    }
}
