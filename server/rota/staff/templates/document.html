{% extends "sqladmin/base.html" %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('admin:assets', path='theme.css') }}">
<link rel="stylesheet" href="{{ url_for('admin:assets', path='layout.css') }}">
{% endblock %}
{# The pages need no JavaScript, so the Content-Security-Policy allows none. #}
{% block tail_js %}{% endblock %}
