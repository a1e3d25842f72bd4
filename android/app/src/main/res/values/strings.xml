<resources>
    <string name="app_name">Beatroam</string>
</resources>
