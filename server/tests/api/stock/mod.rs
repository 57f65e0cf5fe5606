mod changes;
mod forecast;
