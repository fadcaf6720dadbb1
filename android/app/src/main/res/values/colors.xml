<!-- Light values of `background`, `primary` and `deep` in src/theme/colors.ts -->
<resources>
    <color name="app_background">#F6FAF4</color>
    <color name="app_primary">#2E7D32</color>
    <color name="app_deep">#135719</color>
</resources>
