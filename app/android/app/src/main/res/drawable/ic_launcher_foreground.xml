<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <path android:fillColor="#c9820e" android:pathData="M31 42a4 4 0 0 1 4-4h10l5 5h23a4 4 0 0 1 4 4v10H31z" />
  <path android:fillColor="#ffffff" android:pathData="M42 32h18l9 9v22H39V35a3 3 0 0 1 3-3z" />
  <path android:fillColor="#c5d1e0" android:pathData="M60 32l9 9h-7a2 2 0 0 1-2-2z" />
  <path android:fillColor="#0d2647" android:pathData="M44 39h11v2.4H44zM44 45h20v2.4H44z" />
  <path android:fillColor="#f5a623" android:pathData="M33 52h42a3 3 0 0 1 3 3.4L76 71a4.5 4.5 0 0 1-4.4 4H36.4A4.5 4.5 0 0 1 32 71l-2-15.6A3 3 0 0 1 33 52z" />
  <path android:fillColor="#0d2647" android:pathData="M48 61h12a2 2 0 0 1 0 4H48a2 2 0 0 1 0-4z" />
</vector>
