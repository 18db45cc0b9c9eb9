{% extends "standalone.html" %}
{% import "macros.html" as macros with context %}
{% block content %}
<header>
  {% if is_code_sent %}
  <h1>Check your inbox</h1>
  <p class="muted">If {{ email }} is a staff address, a six-digit code is on its way.</p>
  {% else %}
  <h1>Welcome back</h1>
  <p class="muted">Enter your staff address to get a code.</p>
  {% endif %}
</header>
<form class="stack" method="post">
  {{ macros.render_csrf_input() }}
  <div>
    {% if is_code_sent %}
    <input type="hidden" name="email" value="{{ email }}">
    <label class="form-label" for="code">Code</label>
    <input class="form-control" id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
    {% else %}
    <label class="form-label" for="email">E-mail</label>
    <input class="form-control" id="email" name="email" type="email" value="{{ email }}" autocomplete="email" required autofocus>
    {% endif %}
    {% if error %}<p class="field-error" role="alert">{{ error }}</p>{% endif %}
  </div>
  <button class="btn btn-primary">{{ "Sign in" if is_code_sent else "Send code" }}</button>
  {% if is_code_sent %}<a class="btn" href="{{ url_for('admin:login') }}">Start again</a>{% endif %}
</form>
{% endblock %}
