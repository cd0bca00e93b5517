{% extends "base.html" %}
{% from "parts.html" import app_buttons, band with context %}
{% block title %}{{ strings.messages[message_key].title }}{% endblock %}
{% block main %}
<div class="card">
  {{ band() }}
  <div class="body">
    <h1>{{ strings.messages[message_key].title }}</h1>
    <p>{{ strings.messages[message_key].hint }}</p>
    {{ app_buttons("") }}
  </div>
</div>
{% endblock %}
