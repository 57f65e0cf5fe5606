mod listing;
mod manual;
mod search;
mod stock;
mod storefront;
mod transitions;
