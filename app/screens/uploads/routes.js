import UploadsScreen from "./UploadsScreen";

export default [{ name: "Uploads", component: UploadsScreen }];
