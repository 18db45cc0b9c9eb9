{% extends "document.html" %}
{% import "macros.html" as macros with context %}
{% block body %}
<div class="shell">
  <aside class="sidebar">
    <a class="brand" href="{{ url_for('admin:index') }}">
      <img src="{{ admin.favicon_url }}" alt="" width="40" height="40"> Rota <span>staff</span>
    </a>
    <nav aria-label="Sections">
      <a href="{{ url_for('admin:index') }}" {% if model_view is undefined %}aria-current="page"{% endif %}>
        <i class="ti ti-home" aria-hidden="true"></i> Overview
      </a>
      {% for view in admin.views if view.is_model %}
      <a href="{{ url_for('admin:list', identity=view.identity) }}" {% if view == model_view %}aria-current="page"{% endif %}>
        <i class="{{ view.icon }}" aria-hidden="true"></i> {{ view.name_plural }}
      </a>
      {% endfor %}
    </nav>
    <form method="post" action="{{ url_for('admin:view-sign_out') }}">
      {{ macros.render_csrf_input() }}
      <p>{{ request.state.staff_email }}</p>
      <button><i class="ti ti-logout" aria-hidden="true"></i> Sign out</button>
    </form>
  </aside>
  <main class="stack">
    {% for flash in get_flashed_messages(request) %}
    <p class="notice" role="status">{{ flash.message }}</p>
    {% endfor %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
