use std::{fmt, str::FromStr};

use anyhow::Context;

#[derive(Clone, Copy, Debug)]
pub struct Currency {
    pub code: &'static str,
    /// Number of decimals in an amount.
    pub exponent: u16,
}

impl Currency {
    /// Formats `amount_minor` as a plain decimal, such as `1200.50`.
    pub fn format_decimal(self, amount_minor: i64) -> String {
        let sign = if amount_minor < 0 { "-" } else { "" };
        let decimal_count = usize::from(self.exponent);
        let mut digits = format!("{:01$}", amount_minor.unsigned_abs(), decimal_count + 1);
        if decimal_count > 0 {
            digits.insert(digits.len() - decimal_count, '.');
        }
        format!("{sign}{digits}")
    }
}

impl FromStr for Currency {
    type Err = anyhow::Error;

    fn from_str(code: &str) -> anyhow::Result<Self> {
        let currency = iso_currency::Currency::from_code(code)
            .with_context(|| format!("currency {code:?} is not in ISO 4217"))?;
        let exponent = currency
            .exponent()
            .with_context(|| format!("currency {code:?} has no minor unit"))?;
        Ok(Self {
            code: currency.code(),
            exponent,
        })
    }
}

#[derive(Debug)]
pub struct Money {
    pub amount_minor: i64,
    pub currency: Currency,
}

impl fmt::Display for Money {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        let decimal = self.currency.format_decimal(self.amount_minor);
        write!(formatter, "{} {decimal}", self.currency.code)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn decimal_has_the_currency_exponent() {
        for (code, amount_minor, expected) in [
            ("INR", 120_050, "1200.50"),
            ("INR", -5, "-0.05"),
            ("KWD", 4_755, "4.755"),
            ("JPY", 1_200, "1200"),
        ] {
            let currency = Currency::from_str(code).unwrap();

            assert_eq!(currency.format_decimal(amount_minor), expected);
        }
    }
}
