from dev.stack import Stack, StackSettings


def test_stack_number_changes_only_the_database_name_and_redis_index():
    settings = StackSettings(
        dayfold_stack=2,
        database_url="postgresql://mia:secret@db.example:6000/main?sslmode=require",
        redis_url="redis://:secret@cache.example:7000/0",
    )

    stack = Stack(settings)

    assert (stack.database_url, stack.redis_url) == (
        "postgresql://mia:secret@db.example:6000/dayfold_dev_2?sslmode=require",
        "redis://:secret@cache.example:7000/2",
    )
