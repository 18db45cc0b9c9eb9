{% extends "sqladmin/layout.html" %}
{% block content %}
<header>
  <a class="back-link" href="{{ url_for('admin:list', identity=model_view.identity).replace(query=request.url.query) }}">
    <i class="ti ti-chevron-left" aria-hidden="true"></i> Back to the list
  </a>
  <h1>{{ model_view.name }}</h1>
</header>
<div class="record">
  <div class="stack">{% block record %}{% endblock %}</div>
  <div class="stack">{% block actions %}{% endblock %}</div>
</div>
{% endblock %}
