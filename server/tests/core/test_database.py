from sqlalchemy import text


async def test_engine_prepares_a_statement_that_repeats_among_many_others(engine):
    async with engine.begin() as connection:
        for _ in range(6):
            for index in range(150):
                await connection.execute(text(f"SELECT {index} AS value"))
        prepared_statements = await connection.scalars(text("SELECT statement FROM pg_prepared_statements"))

    assert "SELECT 0 AS value" in prepared_statements.all()
