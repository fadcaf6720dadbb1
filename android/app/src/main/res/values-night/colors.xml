<!-- Dark values of `background` and `primary` in src/theme/colors.ts -->
<resources>
    <color name="app_background">#0E1410</color>
    <color name="app_primary">#82D47F</color>
</resources>
