<resources>
    <string name="app_name">Fanous</string>
</resources>
