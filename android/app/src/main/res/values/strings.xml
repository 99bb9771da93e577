<resources>
    <string name="app_name">Taktmark</string>
</resources>
