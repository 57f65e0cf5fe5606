mod deletion;
mod editing;
mod validation;
