from unittest.mock import AsyncMock

from dev import seed


def test_stack_with_a_real_provider_is_not_seeded(monkeypatch, capsys):
    seed_stack = AsyncMock()
    monkeypatch.setattr(seed, "seed_stack", seed_stack)
    monkeypatch.setenv("GOOGLE__CLIENT_ID", "client-id")

    seed.main()

    seed_stack.assert_not_called()
    assert "because real services are set: google." in capsys.readouterr().out
