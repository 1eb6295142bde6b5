DEFAULT_DECIMAL_COUNT = 2

# The ISO 4217 currencies whose minor unit is not a hundredth.
CURRENCIES_BY_DECIMAL_COUNT = {
    0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF",
    3: "BHD IQD JOD KWD LYD OMR TND",
    4: "CLF UYW",
}

DECIMAL_COUNT_BY_CURRENCY = {
    currency: decimal_count
    for decimal_count, currencies in CURRENCIES_BY_DECIMAL_COUNT.items()
    for currency in currencies.split()
}


def check_decimal_count(field_name: str, amount: str | None, currency: str) -> None:
    max_count = DECIMAL_COUNT_BY_CURRENCY.get(currency, DEFAULT_DECIMAL_COUNT)
    if amount is not None and len(amount.partition(".")[2]) > max_count:
        raise ValueError(f"{field_name} must have at most {max_count} decimals in {currency}")
