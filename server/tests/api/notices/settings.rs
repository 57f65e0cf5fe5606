use serde_json::json;
use uuid::Uuid;

use crate::support::TestShop;

#[tokio::test]
async fn update_changes_only_the_given_preference() {
    let shop = TestShop::spawn().await;

    for changes in [json!({"payment": false}), json!({"lowStock": false})] {
        let response = shop.api.patch("/shop/notification-prefs", changes).await;
        response.expect_success();
    }

    assert_eq!(
        shop.api.get_json("/shop").await["notificationPrefs"],
        json!({"newOrder": true, "payment": false, "lowStock": false, "inquiry": true})
    );
}

#[tokio::test]
async fn device_belongs_to_the_vendor_who_registered_it_last() {
    let shop = TestShop::spawn().await;
    let other_shop = shop.create_other_shop().await;

    for api in [&shop.api, &other_shop.api] {
        let request = json!({"token": "installation-1", "platform": "ios"});
        api.post("/devices", request).await.expect_success();
    }

    let shop_ids: Vec<Uuid> =
        sqlx::query_scalar("SELECT shops.id FROM device_tokens JOIN shops USING (vendor_id)")
            .fetch_all(&shop.app.pool)
            .await
            .unwrap();
    assert_eq!(shop_ids, [other_shop.id]);
}
