import CaptureScreen from "./CaptureScreen";

export default [
  {
    name: "Capture",
    component: CaptureScreen,
    isDark: true,
    options: {
      title: "Camera",
      headerShown: false,
      animation: "slide_from_bottom",
      gestureEnabled: false,
    },
  },
];
