<!-- accentFill and page of src/theme/colors.ts. -->
<resources>
    <color name="brand">#0761E0</color>
    <color name="page">#FCFCFC</color>
</resources>
