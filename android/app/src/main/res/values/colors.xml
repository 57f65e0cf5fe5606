<resources>
    <color name="accent">#A81F57</color>
    <color name="background">#FFFFFF</color>
    <color name="bootsplash_background">@color/brand</color>
    <color name="brand">#A81F57</color>
</resources>
