def test_readiness_succeeds_when_postgresql_and_redis_answer(client):
    assert client.get("/health/ready").status_code == 204
