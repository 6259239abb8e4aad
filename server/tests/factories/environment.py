PRODUCTION_ENVIRONMENT = {
    "REDIS_NAMESPACE": "longbed-test-production",
    "DATABASE_URL": "postgresql://localhost/longbed",
    "TOKEN_SECRET": "Jv1x0bq3uY8mZt6KcP2sWd9RfL4hNe7A",
    "PUBLIC_URL": "https://api.longbed.example",
    "PHOTO_DIRECTORY": "photos",
    "MAP_DIRECTORY": "maps",
    "EMAIL_SENDER": "hello@longbed.example",
    "PAYMENT_TOKENIZATION_URL": "https://payments.example/tokens",
    "PAYMENT_GATEWAY": "tests.fakes.payments:FakePaymentGateway",
}
