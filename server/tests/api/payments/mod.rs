mod history;
mod recording;
mod reversal;
