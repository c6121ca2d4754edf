export { planShelves, type PlannedShelf, type ShelfPlan } from './plan';
export { catalogTexts } from './texts';
