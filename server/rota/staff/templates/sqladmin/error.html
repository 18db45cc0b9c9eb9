{% extends "standalone.html" %}
{% block content %}
<header>
  <p class="muted">Error {{ status_code }}</p>
  <h1>{{ message }}</h1>
</header>
<a class="btn btn-primary" href="{{ url_for('admin:index') }}">Back to the console</a>
{% endblock %}
