mod cleanup;
mod mail_queue;
mod order_summary;
