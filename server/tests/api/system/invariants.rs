//! A property test: no interleaving of operations violates `support/invariants.sql`.

use futures_util::future::join_all;
use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestResponse, TestShop, parse_id};

const CLIENT_SEEDS: [u64; 8] = [1, 2, 3, 4, 5, 6, 7, 8];
const OPERATIONS_PER_CLIENT: usize = 80;

struct RandomClient<'a> {
    shop: &'a TestShop,
    product_ids: &'a [Uuid],
    rng: StdRng,
}

impl RandomClient<'_> {
    async fn run_operations(mut self) {
        self.place_order().await;
        for _ in 0..OPERATIONS_PER_CLIENT {
            match self.rng.random_range(0..10) {
                0 => self.place_order().await,
                1..=3 => self.transition_order().await,
                4..=5 => self.change_stock().await,
                6 => self.record_payment().await,
                7 => self.insert_storefront_payment().await,
                _ => self.reverse_payment().await,
            }
        }
    }

    async fn place_order(&mut self) {
        let lines = [(); 3].map(|()| {
            (
                self.choose_value(self.product_ids),
                self.rng.random_range(1..=3),
            )
        });
        self.shop.place_order(&lines).await;
    }

    async fn transition_order(&mut self) {
        let order_id = parse_id(&self.choose_order().await);
        let status = self.choose_value(&[
            "Confirmed",
            "Confirmed",
            "Dispatched",
            "Delivered",
            "Cancelled",
        ]);
        assert_success_or_conflict(self.shop.post_status(order_id, status).await);
    }

    async fn change_stock(&mut self) {
        let product_id = self.choose_value(self.product_ids);
        let reason = self.choose_value(&["restock", "stockCount", "spoilage"]);
        let request = json!({"reason": reason, "packs": self.rng.random_range(1..=8)});
        assert_success_or_conflict(self.shop.post_stock_change(product_id, request).await);
    }

    async fn record_payment(&mut self) {
        let order_id = parse_id(&self.choose_order().await);
        let key = self.choose_value(&["first", "second", "third"]);
        let request = json!({"amountMinor": self.choose_amount(), "idempotencyKey": key});
        assert_success_or_conflict(self.shop.post_payment(order_id, request).await);
    }

    async fn insert_storefront_payment(&mut self) {
        let order_id = parse_id(&self.choose_order().await);
        let result = self
            .shop
            .insert_storefront_payment(&self.shop.app.pool, order_id, self.choose_amount())
            .await;
        if let Err(error) = result {
            assert!(
                error.as_database_error().unwrap().is_check_violation(),
                "{error}"
            );
        }
    }

    async fn reverse_payment(&mut self) {
        let order = self.choose_order().await;
        let Some(payment) = order["payments"].as_array().unwrap().choose(&mut self.rng) else {
            return;
        };
        let response = if self.rng.random() {
            self.shop.post_void(parse_id(payment)).await
        } else {
            self.shop.post_refund(parse_id(payment)).await
        };
        assert_success_or_conflict(response);
    }

    /// Chooses among few orders, so that clients often compete for one.
    async fn choose_order(&mut self) -> Value {
        let page = self.shop.api.get_json("/orders?limit=4").await;
        self.choose_value(page["items"].as_array().unwrap())
    }

    fn choose_amount(&mut self) -> i64 {
        self.rng.random_range(1..=4) * 120_000
    }

    fn choose_value<T: Clone>(&mut self, values: &[T]) -> T {
        values.choose(&mut self.rng).unwrap().clone()
    }
}

#[track_caller]
fn assert_success_or_conflict(response: TestResponse) {
    assert!(
        response.is_success() || response.status == 409,
        "{response:?}"
    );
}

#[tokio::test]
async fn random_concurrent_operations_keep_the_invariants() {
    let shop = TestShop::spawn().await;
    let names = ["Almonds", "Dates", "Figs"];
    let product_ids = join_all(names.map(|name| shop.create_product(json!({"name": name})))).await;
    let clients = CLIENT_SEEDS.map(|seed| RandomClient {
        shop: &shop,
        product_ids: &product_ids,
        rng: StdRng::seed_from_u64(seed),
    });

    join_all(clients.map(RandomClient::run_operations)).await;

    shop.app.assert_invariants().await;
}
