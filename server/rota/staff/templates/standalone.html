{% extends "document.html" %}
{% block body %}
<main class="standalone">
  <p class="brand"><img src="{{ admin.favicon_url }}" alt="" width="56" height="56"> Rota <span>staff</span></p>
  <div class="panel stack">{% block content %}{% endblock %}</div>
</main>
{% endblock %}
