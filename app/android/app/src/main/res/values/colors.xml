<resources>
  <color name="navy">#0d2647</color>
  <color name="accent">#1a3a63</color>
  <color name="page">#f5f7fa</color>
</resources>
