mod creation;
mod read_state;
mod settings;
