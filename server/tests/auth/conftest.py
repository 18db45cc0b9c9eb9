import re

import pytest


@pytest.fixture
def request_code(anonymous, mailer):
    """`await request_code(email)` returns the code that was e-mailed."""

    async def request_sign_in_code(email):
        response = await anonymous.post("/auth/code", json={"email": email})
        assert response.status_code == 204
        return re.search(r"\b\d{6}\b", mailer.sent[-1].text)[0]

    return request_sign_in_code
