<!doctype html>
<html lang="{{ language }}" dir="{{ strings.direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <title>{% block title %}{% endblock %} · {{ strings.app_name }}</title>
  <link rel="icon" href="/logo.png">
  {% block head %}{% endblock %}
  <style>{{ stylesheet }}</style>
</head>
<body>
  <header>
    <b>
      <svg width="36" height="36" viewBox="0 0 48 48" aria-hidden="true"><rect width="48" height="48" rx="12" fill="#0A7EA4"/><path d="M12 39V23c0-7 6-11 12-15 6 4 12 8 12 15v16z" fill="#fff"/><circle cx="27.5" cy="23.5" r="4.2" fill="#F59E0B"/><path d="M12 39v-4l8-9 6 7 3.5-3.5L36 36v3z" fill="#064A61"/></svg>
      {{ strings.app_name }}
    </b>
    <a href="?lang={{ strings.other_language }}" lang="{{ strings.other_language }}">{{ strings.other_language_name }}</a>
  </header>
  <main>{% block main %}{% endblock %}</main>
  <footer>
    <p>{{ strings.independence }}</p>
    <a href="/privacy?lang={{ language }}">{{ strings.privacy }}</a>
    <a href="/posting-rules?lang={{ language }}">{{ strings.posting_rules }}</a>
    <a href="/delete-account?lang={{ language }}">{{ strings.delete_account }}</a>
  </footer>
</body>
</html>
