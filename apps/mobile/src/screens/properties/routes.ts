import { type FeatureRoutes, FIELD_ROLES } from "../../navigation/types"
import { AddPropertyScreen } from "./add-property-screen"
import { CorrectPinScreen } from "./correct-pin-screen"
import { EditAddressScreen } from "./edit-address-screen"
import { PropertyDetailScreen } from "./property-detail-screen"
import { PropertyListScreen } from "./property-list-screen"
import { PropertyMapScreen } from "./property-map-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    AddProperty: undefined
    PropertyDetail: { propertyId: string }
    EditAddress: { propertyId: string }
    CorrectPin: { propertyId: string }
    PropertyMap: undefined
  }
}

export const propertyRoutes: FeatureRoutes = {
  tab: {
    name: "Properties",
    path: "properties",
    icon: "home",
    roles: FIELD_ROLES,
    component: PropertyListScreen,
    emptyDetail: {
      title: "No property selected",
      message: "Choose a property to see its leads and history.",
    },
  },
  screens: [
    {
      name: "AddProperty",
      path: "properties/new",
      title: "Add Property",
      tab: "Properties",
      component: AddPropertyScreen,
    },
    {
      name: "PropertyDetail",
      path: "properties/:propertyId",
      title: "Property",
      tab: "Properties",
      component: PropertyDetailScreen,
    },
    {
      name: "EditAddress",
      path: "properties/:propertyId/edit",
      title: "Edit address",
      tab: "Properties",
      component: EditAddressScreen,
    },
    {
      name: "CorrectPin",
      path: "properties/:propertyId/pin",
      title: "Correct pin",
      tab: "Properties",
      component: CorrectPinScreen,
      isFullWidth: true,
    },
    {
      name: "PropertyMap",
      path: "properties/map",
      title: "Map",
      tab: "Properties",
      component: PropertyMapScreen,
      isFullWidth: true,
    },
  ],
}
