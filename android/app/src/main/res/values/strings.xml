<resources>
    <string name="app_name">Fanous</string>
    <string name="channel_insistent_adhan">Adhan alarms that ring on silent</string>
    <string name="channel_insistent_beep">Wake me, and beep alarms that ring on silent</string>
</resources>
