<resources>
    <string name="app_name">Anjeer</string>
</resources>
