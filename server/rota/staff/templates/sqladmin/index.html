{% extends "sqladmin/layout.html" %}
{% block content %}
<header>
  <h1>Overview</h1>
  <p class="muted">What is waiting for you. All times are in Athens time.</p>
</header>
<div class="tiles">
  {% for view in admin.views if view.overview_tab %}
  <a class="panel tile" href="{{ url_for('admin:list', identity=view.identity).include_query_params(tab=view.overview_tab) }}">
    <i class="icon-badge {{ view.icon }}" aria-hidden="true"></i>
    <h2>{{ view.name_plural }}</h2>
    <p><strong>{{ view.count_tab_rows(request, view.overview_tab) }}</strong> {{ view.overview_tab | lower }}</p>
    <p class="muted">{{ view.description }}</p>
  </a>
  {% endfor %}
</div>
{% endblock %}
