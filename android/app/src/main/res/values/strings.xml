<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Teórica Moto</string>
    <string name="title_activity_main">Teórica Moto</string>
    <string name="package_name">es.teoricamoto.app</string>
    <string name="custom_url_scheme">es.teoricamoto.app</string>
</resources>
