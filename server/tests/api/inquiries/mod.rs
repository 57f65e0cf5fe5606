mod messages;
mod threads;
