// Generated from the API schemas by `npm run generate:validators`. Do not edit.
"use strict";
export const isAcademicCalendar = validate10;
const schema11 = {"type":"object","required":["academicYear","termRanges","noClassDays","substituteDays","registrationDeadlines","periods"],"properties":{"academicYear":{"type":"integer"},"termRanges":{"type":"array","items":{"type":"object","required":["term","startDate","endDate"],"properties":{"term":{"enum":["spring_A","spring_B","spring_C","summer_break","fall_A","fall_B","fall_C","spring_break"]},"startDate":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"},"endDate":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"}}},"minItems":1},"noClassDays":{"type":"array","items":{"type":"object","required":["date","label","labelEn"],"properties":{"date":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"},"label":{"type":"string"},"labelEn":{"anyOf":[{"type":"string"},{"type":"null"}]}}}},"substituteDays":{"type":"array","items":{"type":"object","required":["date","timetableDay"],"properties":{"date":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"},"timetableDay":{"type":"integer","minimum":1,"maximum":7}}}},"registrationDeadlines":{"type":"array","items":{"type":"object","required":["term","date"],"properties":{"term":{"enum":["spring_A","spring_B","spring_C","summer_break","fall_A","fall_B","fall_C","spring_break"]},"date":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"}}}},"periods":{"type":"array","items":{"type":"object","required":["period","startTime","endTime"],"properties":{"period":{"type":"integer","minimum":1,"maximum":8},"startTime":{"type":"string","pattern":"^([01]\\d|2[0-3]):[0-5]\\d$"},"endTime":{"type":"string","pattern":"^([01]\\d|2[0-3]):[0-5]\\d$"}}},"minItems":8,"maxItems":8}}};
const pattern0 = new RegExp("^\\d{4}-\\d{2}-\\d{2}$", "u");
const pattern5 = new RegExp("^([01]\\d|2[0-3]):[0-5]\\d$", "u");

function validate10(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((data.academicYear === undefined) && (missing0 = "academicYear")) || ((data.termRanges === undefined) && (missing0 = "termRanges"))) || ((data.noClassDays === undefined) && (missing0 = "noClassDays"))) || ((data.substituteDays === undefined) && (missing0 = "substituteDays"))) || ((data.registrationDeadlines === undefined) && (missing0 = "registrationDeadlines"))) || ((data.periods === undefined) && (missing0 = "periods"))){
validate10.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.academicYear !== undefined){
let data0 = data.academicYear;
const _errs1 = errors;
if(!(((typeof data0 == "number") && (!(data0 % 1) && !isNaN(data0))) && (isFinite(data0)))){
validate10.errors = [{instancePath:instancePath+"/academicYear",schemaPath:"#/properties/academicYear/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.termRanges !== undefined){
let data1 = data.termRanges;
const _errs3 = errors;
if(errors === _errs3){
if(Array.isArray(data1)){
if(data1.length < 1){
validate10.errors = [{instancePath:instancePath+"/termRanges",schemaPath:"#/properties/termRanges/minItems",keyword:"minItems",params:{limit: 1}}];
return false;
}
else {
var valid1 = true;
const len0 = data1.length;
for(let i0=0; i0<len0; i0++){
let data2 = data1[i0];
const _errs5 = errors;
if(errors === _errs5){
if(data2 && typeof data2 == "object" && !Array.isArray(data2)){
let missing1;
if((((data2.term === undefined) && (missing1 = "term")) || ((data2.startDate === undefined) && (missing1 = "startDate"))) || ((data2.endDate === undefined) && (missing1 = "endDate"))){
validate10.errors = [{instancePath:instancePath+"/termRanges/" + i0,schemaPath:"#/properties/termRanges/items/required",keyword:"required",params:{missingProperty: missing1}}];
return false;
}
else {
if(data2.term !== undefined){
let data3 = data2.term;
const _errs7 = errors;
if(!((((((((data3 === "spring_A") || (data3 === "spring_B")) || (data3 === "spring_C")) || (data3 === "summer_break")) || (data3 === "fall_A")) || (data3 === "fall_B")) || (data3 === "fall_C")) || (data3 === "spring_break"))){
validate10.errors = [{instancePath:instancePath+"/termRanges/" + i0+"/term",schemaPath:"#/properties/termRanges/items/properties/term/enum",keyword:"enum",params:{allowedValues: schema11.properties.termRanges.items.properties.term.enum}}];
return false;
}
var valid2 = _errs7 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data2.startDate !== undefined){
let data4 = data2.startDate;
const _errs8 = errors;
if(errors === _errs8){
if(typeof data4 === "string"){
if(!pattern0.test(data4)){
validate10.errors = [{instancePath:instancePath+"/termRanges/" + i0+"/startDate",schemaPath:"#/properties/termRanges/items/properties/startDate/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}}];
return false;
}
}
else {
validate10.errors = [{instancePath:instancePath+"/termRanges/" + i0+"/startDate",schemaPath:"#/properties/termRanges/items/properties/startDate/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid2 = _errs8 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data2.endDate !== undefined){
let data5 = data2.endDate;
const _errs10 = errors;
if(errors === _errs10){
if(typeof data5 === "string"){
if(!pattern0.test(data5)){
validate10.errors = [{instancePath:instancePath+"/termRanges/" + i0+"/endDate",schemaPath:"#/properties/termRanges/items/properties/endDate/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}}];
return false;
}
}
else {
validate10.errors = [{instancePath:instancePath+"/termRanges/" + i0+"/endDate",schemaPath:"#/properties/termRanges/items/properties/endDate/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid2 = _errs10 === errors;
}
else {
var valid2 = true;
}
}
}
}
}
else {
validate10.errors = [{instancePath:instancePath+"/termRanges/" + i0,schemaPath:"#/properties/termRanges/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid1 = _errs5 === errors;
if(!valid1){
break;
}
}
}
}
else {
validate10.errors = [{instancePath:instancePath+"/termRanges",schemaPath:"#/properties/termRanges/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.noClassDays !== undefined){
let data6 = data.noClassDays;
const _errs12 = errors;
if(errors === _errs12){
if(Array.isArray(data6)){
var valid3 = true;
const len1 = data6.length;
for(let i1=0; i1<len1; i1++){
let data7 = data6[i1];
const _errs14 = errors;
if(errors === _errs14){
if(data7 && typeof data7 == "object" && !Array.isArray(data7)){
let missing2;
if((((data7.date === undefined) && (missing2 = "date")) || ((data7.label === undefined) && (missing2 = "label"))) || ((data7.labelEn === undefined) && (missing2 = "labelEn"))){
validate10.errors = [{instancePath:instancePath+"/noClassDays/" + i1,schemaPath:"#/properties/noClassDays/items/required",keyword:"required",params:{missingProperty: missing2}}];
return false;
}
else {
if(data7.date !== undefined){
let data8 = data7.date;
const _errs16 = errors;
if(errors === _errs16){
if(typeof data8 === "string"){
if(!pattern0.test(data8)){
validate10.errors = [{instancePath:instancePath+"/noClassDays/" + i1+"/date",schemaPath:"#/properties/noClassDays/items/properties/date/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}}];
return false;
}
}
else {
validate10.errors = [{instancePath:instancePath+"/noClassDays/" + i1+"/date",schemaPath:"#/properties/noClassDays/items/properties/date/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid4 = _errs16 === errors;
}
else {
var valid4 = true;
}
if(valid4){
if(data7.label !== undefined){
const _errs18 = errors;
if(typeof data7.label !== "string"){
validate10.errors = [{instancePath:instancePath+"/noClassDays/" + i1+"/label",schemaPath:"#/properties/noClassDays/items/properties/label/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid4 = _errs18 === errors;
}
else {
var valid4 = true;
}
if(valid4){
if(data7.labelEn !== undefined){
let data10 = data7.labelEn;
const _errs20 = errors;
const _errs21 = errors;
let valid5 = false;
const _errs22 = errors;
if(typeof data10 !== "string"){
const err0 = {instancePath:instancePath+"/noClassDays/" + i1+"/labelEn",schemaPath:"#/properties/noClassDays/items/properties/labelEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err0];
}
else {
vErrors.push(err0);
}
errors++;
}
var _valid0 = _errs22 === errors;
valid5 = valid5 || _valid0;
if(!valid5){
const _errs24 = errors;
if(data10 !== null){
const err1 = {instancePath:instancePath+"/noClassDays/" + i1+"/labelEn",schemaPath:"#/properties/noClassDays/items/properties/labelEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err1];
}
else {
vErrors.push(err1);
}
errors++;
}
var _valid0 = _errs24 === errors;
valid5 = valid5 || _valid0;
}
if(!valid5){
const err2 = {instancePath:instancePath+"/noClassDays/" + i1+"/labelEn",schemaPath:"#/properties/noClassDays/items/properties/labelEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err2];
}
else {
vErrors.push(err2);
}
errors++;
validate10.errors = vErrors;
return false;
}
else {
errors = _errs21;
if(vErrors !== null){
if(_errs21){
vErrors.length = _errs21;
}
else {
vErrors = null;
}
}
}
var valid4 = _errs20 === errors;
}
else {
var valid4 = true;
}
}
}
}
}
else {
validate10.errors = [{instancePath:instancePath+"/noClassDays/" + i1,schemaPath:"#/properties/noClassDays/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid3 = _errs14 === errors;
if(!valid3){
break;
}
}
}
else {
validate10.errors = [{instancePath:instancePath+"/noClassDays",schemaPath:"#/properties/noClassDays/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs12 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.substituteDays !== undefined){
let data11 = data.substituteDays;
const _errs26 = errors;
if(errors === _errs26){
if(Array.isArray(data11)){
var valid6 = true;
const len2 = data11.length;
for(let i2=0; i2<len2; i2++){
let data12 = data11[i2];
const _errs28 = errors;
if(errors === _errs28){
if(data12 && typeof data12 == "object" && !Array.isArray(data12)){
let missing3;
if(((data12.date === undefined) && (missing3 = "date")) || ((data12.timetableDay === undefined) && (missing3 = "timetableDay"))){
validate10.errors = [{instancePath:instancePath+"/substituteDays/" + i2,schemaPath:"#/properties/substituteDays/items/required",keyword:"required",params:{missingProperty: missing3}}];
return false;
}
else {
if(data12.date !== undefined){
let data13 = data12.date;
const _errs30 = errors;
if(errors === _errs30){
if(typeof data13 === "string"){
if(!pattern0.test(data13)){
validate10.errors = [{instancePath:instancePath+"/substituteDays/" + i2+"/date",schemaPath:"#/properties/substituteDays/items/properties/date/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}}];
return false;
}
}
else {
validate10.errors = [{instancePath:instancePath+"/substituteDays/" + i2+"/date",schemaPath:"#/properties/substituteDays/items/properties/date/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid7 = _errs30 === errors;
}
else {
var valid7 = true;
}
if(valid7){
if(data12.timetableDay !== undefined){
let data14 = data12.timetableDay;
const _errs32 = errors;
if(!(((typeof data14 == "number") && (!(data14 % 1) && !isNaN(data14))) && (isFinite(data14)))){
validate10.errors = [{instancePath:instancePath+"/substituteDays/" + i2+"/timetableDay",schemaPath:"#/properties/substituteDays/items/properties/timetableDay/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs32){
if((typeof data14 == "number") && (isFinite(data14))){
if(data14 > 7 || isNaN(data14)){
validate10.errors = [{instancePath:instancePath+"/substituteDays/" + i2+"/timetableDay",schemaPath:"#/properties/substituteDays/items/properties/timetableDay/maximum",keyword:"maximum",params:{comparison: "<=", limit: 7}}];
return false;
}
else {
if(data14 < 1 || isNaN(data14)){
validate10.errors = [{instancePath:instancePath+"/substituteDays/" + i2+"/timetableDay",schemaPath:"#/properties/substituteDays/items/properties/timetableDay/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
}
var valid7 = _errs32 === errors;
}
else {
var valid7 = true;
}
}
}
}
else {
validate10.errors = [{instancePath:instancePath+"/substituteDays/" + i2,schemaPath:"#/properties/substituteDays/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid6 = _errs28 === errors;
if(!valid6){
break;
}
}
}
else {
validate10.errors = [{instancePath:instancePath+"/substituteDays",schemaPath:"#/properties/substituteDays/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs26 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.registrationDeadlines !== undefined){
let data15 = data.registrationDeadlines;
const _errs34 = errors;
if(errors === _errs34){
if(Array.isArray(data15)){
var valid8 = true;
const len3 = data15.length;
for(let i3=0; i3<len3; i3++){
let data16 = data15[i3];
const _errs36 = errors;
if(errors === _errs36){
if(data16 && typeof data16 == "object" && !Array.isArray(data16)){
let missing4;
if(((data16.term === undefined) && (missing4 = "term")) || ((data16.date === undefined) && (missing4 = "date"))){
validate10.errors = [{instancePath:instancePath+"/registrationDeadlines/" + i3,schemaPath:"#/properties/registrationDeadlines/items/required",keyword:"required",params:{missingProperty: missing4}}];
return false;
}
else {
if(data16.term !== undefined){
let data17 = data16.term;
const _errs38 = errors;
if(!((((((((data17 === "spring_A") || (data17 === "spring_B")) || (data17 === "spring_C")) || (data17 === "summer_break")) || (data17 === "fall_A")) || (data17 === "fall_B")) || (data17 === "fall_C")) || (data17 === "spring_break"))){
validate10.errors = [{instancePath:instancePath+"/registrationDeadlines/" + i3+"/term",schemaPath:"#/properties/registrationDeadlines/items/properties/term/enum",keyword:"enum",params:{allowedValues: schema11.properties.registrationDeadlines.items.properties.term.enum}}];
return false;
}
var valid9 = _errs38 === errors;
}
else {
var valid9 = true;
}
if(valid9){
if(data16.date !== undefined){
let data18 = data16.date;
const _errs39 = errors;
if(errors === _errs39){
if(typeof data18 === "string"){
if(!pattern0.test(data18)){
validate10.errors = [{instancePath:instancePath+"/registrationDeadlines/" + i3+"/date",schemaPath:"#/properties/registrationDeadlines/items/properties/date/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}}];
return false;
}
}
else {
validate10.errors = [{instancePath:instancePath+"/registrationDeadlines/" + i3+"/date",schemaPath:"#/properties/registrationDeadlines/items/properties/date/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid9 = _errs39 === errors;
}
else {
var valid9 = true;
}
}
}
}
else {
validate10.errors = [{instancePath:instancePath+"/registrationDeadlines/" + i3,schemaPath:"#/properties/registrationDeadlines/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid8 = _errs36 === errors;
if(!valid8){
break;
}
}
}
else {
validate10.errors = [{instancePath:instancePath+"/registrationDeadlines",schemaPath:"#/properties/registrationDeadlines/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs34 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.periods !== undefined){
let data19 = data.periods;
const _errs41 = errors;
if(errors === _errs41){
if(Array.isArray(data19)){
if(data19.length > 8){
validate10.errors = [{instancePath:instancePath+"/periods",schemaPath:"#/properties/periods/maxItems",keyword:"maxItems",params:{limit: 8}}];
return false;
}
else {
if(data19.length < 8){
validate10.errors = [{instancePath:instancePath+"/periods",schemaPath:"#/properties/periods/minItems",keyword:"minItems",params:{limit: 8}}];
return false;
}
else {
var valid10 = true;
const len4 = data19.length;
for(let i4=0; i4<len4; i4++){
let data20 = data19[i4];
const _errs43 = errors;
if(errors === _errs43){
if(data20 && typeof data20 == "object" && !Array.isArray(data20)){
let missing5;
if((((data20.period === undefined) && (missing5 = "period")) || ((data20.startTime === undefined) && (missing5 = "startTime"))) || ((data20.endTime === undefined) && (missing5 = "endTime"))){
validate10.errors = [{instancePath:instancePath+"/periods/" + i4,schemaPath:"#/properties/periods/items/required",keyword:"required",params:{missingProperty: missing5}}];
return false;
}
else {
if(data20.period !== undefined){
let data21 = data20.period;
const _errs45 = errors;
if(!(((typeof data21 == "number") && (!(data21 % 1) && !isNaN(data21))) && (isFinite(data21)))){
validate10.errors = [{instancePath:instancePath+"/periods/" + i4+"/period",schemaPath:"#/properties/periods/items/properties/period/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs45){
if((typeof data21 == "number") && (isFinite(data21))){
if(data21 > 8 || isNaN(data21)){
validate10.errors = [{instancePath:instancePath+"/periods/" + i4+"/period",schemaPath:"#/properties/periods/items/properties/period/maximum",keyword:"maximum",params:{comparison: "<=", limit: 8}}];
return false;
}
else {
if(data21 < 1 || isNaN(data21)){
validate10.errors = [{instancePath:instancePath+"/periods/" + i4+"/period",schemaPath:"#/properties/periods/items/properties/period/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
}
var valid11 = _errs45 === errors;
}
else {
var valid11 = true;
}
if(valid11){
if(data20.startTime !== undefined){
let data22 = data20.startTime;
const _errs47 = errors;
if(errors === _errs47){
if(typeof data22 === "string"){
if(!pattern5.test(data22)){
validate10.errors = [{instancePath:instancePath+"/periods/" + i4+"/startTime",schemaPath:"#/properties/periods/items/properties/startTime/pattern",keyword:"pattern",params:{pattern: "^([01]\\d|2[0-3]):[0-5]\\d$"}}];
return false;
}
}
else {
validate10.errors = [{instancePath:instancePath+"/periods/" + i4+"/startTime",schemaPath:"#/properties/periods/items/properties/startTime/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid11 = _errs47 === errors;
}
else {
var valid11 = true;
}
if(valid11){
if(data20.endTime !== undefined){
let data23 = data20.endTime;
const _errs49 = errors;
if(errors === _errs49){
if(typeof data23 === "string"){
if(!pattern5.test(data23)){
validate10.errors = [{instancePath:instancePath+"/periods/" + i4+"/endTime",schemaPath:"#/properties/periods/items/properties/endTime/pattern",keyword:"pattern",params:{pattern: "^([01]\\d|2[0-3]):[0-5]\\d$"}}];
return false;
}
}
else {
validate10.errors = [{instancePath:instancePath+"/periods/" + i4+"/endTime",schemaPath:"#/properties/periods/items/properties/endTime/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid11 = _errs49 === errors;
}
else {
var valid11 = true;
}
}
}
}
}
else {
validate10.errors = [{instancePath:instancePath+"/periods/" + i4,schemaPath:"#/properties/periods/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid10 = _errs43 === errors;
if(!valid10){
break;
}
}
}
}
}
else {
validate10.errors = [{instancePath:instancePath+"/periods",schemaPath:"#/properties/periods/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs41 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
else {
validate10.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate10.errors = vErrors;
return errors === 0;
}

export const isBuilding = validate11;
const schema12 = {"type":"object","required":["id","name","nameEn","lat","lng","roomPrefixes"],"properties":{"id":{"type":"string"},"name":{"type":"string"},"nameEn":{"anyOf":[{"type":"string"},{"type":"null"}]},"lat":{"type":"number"},"lng":{"type":"number"},"roomPrefixes":{"type":"array","items":{"type":"string"}}}};

function validate11(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((data.id === undefined) && (missing0 = "id")) || ((data.name === undefined) && (missing0 = "name"))) || ((data.nameEn === undefined) && (missing0 = "nameEn"))) || ((data.lat === undefined) && (missing0 = "lat"))) || ((data.lng === undefined) && (missing0 = "lng"))) || ((data.roomPrefixes === undefined) && (missing0 = "roomPrefixes"))){
validate11.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate11.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.name !== undefined){
const _errs3 = errors;
if(typeof data.name !== "string"){
validate11.errors = [{instancePath:instancePath+"/name",schemaPath:"#/properties/name/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.nameEn !== undefined){
let data2 = data.nameEn;
const _errs5 = errors;
const _errs6 = errors;
let valid1 = false;
const _errs7 = errors;
if(typeof data2 !== "string"){
const err0 = {instancePath:instancePath+"/nameEn",schemaPath:"#/properties/nameEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err0];
}
else {
vErrors.push(err0);
}
errors++;
}
var _valid0 = _errs7 === errors;
valid1 = valid1 || _valid0;
if(!valid1){
const _errs9 = errors;
if(data2 !== null){
const err1 = {instancePath:instancePath+"/nameEn",schemaPath:"#/properties/nameEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err1];
}
else {
vErrors.push(err1);
}
errors++;
}
var _valid0 = _errs9 === errors;
valid1 = valid1 || _valid0;
}
if(!valid1){
const err2 = {instancePath:instancePath+"/nameEn",schemaPath:"#/properties/nameEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err2];
}
else {
vErrors.push(err2);
}
errors++;
validate11.errors = vErrors;
return false;
}
else {
errors = _errs6;
if(vErrors !== null){
if(_errs6){
vErrors.length = _errs6;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.lat !== undefined){
let data3 = data.lat;
const _errs11 = errors;
if(!((typeof data3 == "number") && (isFinite(data3)))){
validate11.errors = [{instancePath:instancePath+"/lat",schemaPath:"#/properties/lat/type",keyword:"type",params:{type: "number"}}];
return false;
}
var valid0 = _errs11 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.lng !== undefined){
let data4 = data.lng;
const _errs13 = errors;
if(!((typeof data4 == "number") && (isFinite(data4)))){
validate11.errors = [{instancePath:instancePath+"/lng",schemaPath:"#/properties/lng/type",keyword:"type",params:{type: "number"}}];
return false;
}
var valid0 = _errs13 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.roomPrefixes !== undefined){
let data5 = data.roomPrefixes;
const _errs15 = errors;
if(errors === _errs15){
if(Array.isArray(data5)){
var valid2 = true;
const len0 = data5.length;
for(let i0=0; i0<len0; i0++){
const _errs17 = errors;
if(typeof data5[i0] !== "string"){
validate11.errors = [{instancePath:instancePath+"/roomPrefixes/" + i0,schemaPath:"#/properties/roomPrefixes/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs17 === errors;
if(!valid2){
break;
}
}
}
else {
validate11.errors = [{instancePath:instancePath+"/roomPrefixes",schemaPath:"#/properties/roomPrefixes/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs15 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
else {
validate11.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate11.errors = vErrors;
return errors === 0;
}

export const isBusAlertsResponse = validate12;
const schema13 = {"type":"object","required":["items"],"properties":{"items":{"type":"array","items":{"type":"object","required":["id","routeIds","stopIds","selectors","header","headerEn","description","descriptionEn","activeFrom","activeTo"],"properties":{"id":{"type":"string"},"routeIds":{"type":"array","items":{"type":"string"}},"stopIds":{"type":"array","items":{"type":"string"}},"selectors":{"type":"array","items":{"type":"object","required":["routeId","directionId","tripId","stopId"],"properties":{"routeId":{"anyOf":[{"type":"string"},{"type":"null"}]},"directionId":{"anyOf":[{"type":"integer"},{"type":"null"}]},"tripId":{"anyOf":[{"type":"string"},{"type":"null"}]},"stopId":{"anyOf":[{"type":"string"},{"type":"null"}]}}}},"header":{"type":"string"},"headerEn":{"type":"string"},"description":{"type":"string"},"descriptionEn":{"type":"string"},"activeFrom":{"anyOf":[{"type":"string","format":"date-time"},{"type":"null"}]},"activeTo":{"anyOf":[{"type":"string","format":"date-time"},{"type":"null"}]}}}}}};
const formats0 = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d+)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

function validate12(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((data.items === undefined) && (missing0 = "items")){
validate12.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.items !== undefined){
let data0 = data.items;
const _errs1 = errors;
if(errors === _errs1){
if(Array.isArray(data0)){
var valid1 = true;
const len0 = data0.length;
for(let i0=0; i0<len0; i0++){
let data1 = data0[i0];
const _errs3 = errors;
if(errors === _errs3){
if(data1 && typeof data1 == "object" && !Array.isArray(data1)){
let missing1;
if(((((((((((data1.id === undefined) && (missing1 = "id")) || ((data1.routeIds === undefined) && (missing1 = "routeIds"))) || ((data1.stopIds === undefined) && (missing1 = "stopIds"))) || ((data1.selectors === undefined) && (missing1 = "selectors"))) || ((data1.header === undefined) && (missing1 = "header"))) || ((data1.headerEn === undefined) && (missing1 = "headerEn"))) || ((data1.description === undefined) && (missing1 = "description"))) || ((data1.descriptionEn === undefined) && (missing1 = "descriptionEn"))) || ((data1.activeFrom === undefined) && (missing1 = "activeFrom"))) || ((data1.activeTo === undefined) && (missing1 = "activeTo"))){
validate12.errors = [{instancePath:instancePath+"/items/" + i0,schemaPath:"#/properties/items/items/required",keyword:"required",params:{missingProperty: missing1}}];
return false;
}
else {
if(data1.id !== undefined){
const _errs5 = errors;
if(typeof data1.id !== "string"){
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/id",schemaPath:"#/properties/items/items/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs5 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.routeIds !== undefined){
let data3 = data1.routeIds;
const _errs7 = errors;
if(errors === _errs7){
if(Array.isArray(data3)){
var valid3 = true;
const len1 = data3.length;
for(let i1=0; i1<len1; i1++){
const _errs9 = errors;
if(typeof data3[i1] !== "string"){
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/routeIds/" + i1,schemaPath:"#/properties/items/items/properties/routeIds/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid3 = _errs9 === errors;
if(!valid3){
break;
}
}
}
else {
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/routeIds",schemaPath:"#/properties/items/items/properties/routeIds/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid2 = _errs7 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.stopIds !== undefined){
let data5 = data1.stopIds;
const _errs11 = errors;
if(errors === _errs11){
if(Array.isArray(data5)){
var valid4 = true;
const len2 = data5.length;
for(let i2=0; i2<len2; i2++){
const _errs13 = errors;
if(typeof data5[i2] !== "string"){
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/stopIds/" + i2,schemaPath:"#/properties/items/items/properties/stopIds/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid4 = _errs13 === errors;
if(!valid4){
break;
}
}
}
else {
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/stopIds",schemaPath:"#/properties/items/items/properties/stopIds/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid2 = _errs11 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.selectors !== undefined){
let data7 = data1.selectors;
const _errs15 = errors;
if(errors === _errs15){
if(Array.isArray(data7)){
var valid5 = true;
const len3 = data7.length;
for(let i3=0; i3<len3; i3++){
let data8 = data7[i3];
const _errs17 = errors;
if(errors === _errs17){
if(data8 && typeof data8 == "object" && !Array.isArray(data8)){
let missing2;
if(((((data8.routeId === undefined) && (missing2 = "routeId")) || ((data8.directionId === undefined) && (missing2 = "directionId"))) || ((data8.tripId === undefined) && (missing2 = "tripId"))) || ((data8.stopId === undefined) && (missing2 = "stopId"))){
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/selectors/" + i3,schemaPath:"#/properties/items/items/properties/selectors/items/required",keyword:"required",params:{missingProperty: missing2}}];
return false;
}
else {
if(data8.routeId !== undefined){
let data9 = data8.routeId;
const _errs19 = errors;
const _errs20 = errors;
let valid7 = false;
const _errs21 = errors;
if(typeof data9 !== "string"){
const err0 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/routeId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/routeId/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err0];
}
else {
vErrors.push(err0);
}
errors++;
}
var _valid0 = _errs21 === errors;
valid7 = valid7 || _valid0;
if(!valid7){
const _errs23 = errors;
if(data9 !== null){
const err1 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/routeId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/routeId/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err1];
}
else {
vErrors.push(err1);
}
errors++;
}
var _valid0 = _errs23 === errors;
valid7 = valid7 || _valid0;
}
if(!valid7){
const err2 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/routeId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/routeId/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err2];
}
else {
vErrors.push(err2);
}
errors++;
validate12.errors = vErrors;
return false;
}
else {
errors = _errs20;
if(vErrors !== null){
if(_errs20){
vErrors.length = _errs20;
}
else {
vErrors = null;
}
}
}
var valid6 = _errs19 === errors;
}
else {
var valid6 = true;
}
if(valid6){
if(data8.directionId !== undefined){
let data10 = data8.directionId;
const _errs25 = errors;
const _errs26 = errors;
let valid8 = false;
const _errs27 = errors;
if(!(((typeof data10 == "number") && (!(data10 % 1) && !isNaN(data10))) && (isFinite(data10)))){
const err3 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/directionId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/directionId/anyOf/0/type",keyword:"type",params:{type: "integer"}};
if(vErrors === null){
vErrors = [err3];
}
else {
vErrors.push(err3);
}
errors++;
}
var _valid1 = _errs27 === errors;
valid8 = valid8 || _valid1;
if(!valid8){
const _errs29 = errors;
if(data10 !== null){
const err4 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/directionId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/directionId/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err4];
}
else {
vErrors.push(err4);
}
errors++;
}
var _valid1 = _errs29 === errors;
valid8 = valid8 || _valid1;
}
if(!valid8){
const err5 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/directionId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/directionId/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err5];
}
else {
vErrors.push(err5);
}
errors++;
validate12.errors = vErrors;
return false;
}
else {
errors = _errs26;
if(vErrors !== null){
if(_errs26){
vErrors.length = _errs26;
}
else {
vErrors = null;
}
}
}
var valid6 = _errs25 === errors;
}
else {
var valid6 = true;
}
if(valid6){
if(data8.tripId !== undefined){
let data11 = data8.tripId;
const _errs31 = errors;
const _errs32 = errors;
let valid9 = false;
const _errs33 = errors;
if(typeof data11 !== "string"){
const err6 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/tripId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/tripId/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err6];
}
else {
vErrors.push(err6);
}
errors++;
}
var _valid2 = _errs33 === errors;
valid9 = valid9 || _valid2;
if(!valid9){
const _errs35 = errors;
if(data11 !== null){
const err7 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/tripId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/tripId/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err7];
}
else {
vErrors.push(err7);
}
errors++;
}
var _valid2 = _errs35 === errors;
valid9 = valid9 || _valid2;
}
if(!valid9){
const err8 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/tripId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/tripId/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err8];
}
else {
vErrors.push(err8);
}
errors++;
validate12.errors = vErrors;
return false;
}
else {
errors = _errs32;
if(vErrors !== null){
if(_errs32){
vErrors.length = _errs32;
}
else {
vErrors = null;
}
}
}
var valid6 = _errs31 === errors;
}
else {
var valid6 = true;
}
if(valid6){
if(data8.stopId !== undefined){
let data12 = data8.stopId;
const _errs37 = errors;
const _errs38 = errors;
let valid10 = false;
const _errs39 = errors;
if(typeof data12 !== "string"){
const err9 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/stopId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/stopId/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err9];
}
else {
vErrors.push(err9);
}
errors++;
}
var _valid3 = _errs39 === errors;
valid10 = valid10 || _valid3;
if(!valid10){
const _errs41 = errors;
if(data12 !== null){
const err10 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/stopId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/stopId/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err10];
}
else {
vErrors.push(err10);
}
errors++;
}
var _valid3 = _errs41 === errors;
valid10 = valid10 || _valid3;
}
if(!valid10){
const err11 = {instancePath:instancePath+"/items/" + i0+"/selectors/" + i3+"/stopId",schemaPath:"#/properties/items/items/properties/selectors/items/properties/stopId/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err11];
}
else {
vErrors.push(err11);
}
errors++;
validate12.errors = vErrors;
return false;
}
else {
errors = _errs38;
if(vErrors !== null){
if(_errs38){
vErrors.length = _errs38;
}
else {
vErrors = null;
}
}
}
var valid6 = _errs37 === errors;
}
else {
var valid6 = true;
}
}
}
}
}
}
else {
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/selectors/" + i3,schemaPath:"#/properties/items/items/properties/selectors/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid5 = _errs17 === errors;
if(!valid5){
break;
}
}
}
else {
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/selectors",schemaPath:"#/properties/items/items/properties/selectors/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid2 = _errs15 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.header !== undefined){
const _errs43 = errors;
if(typeof data1.header !== "string"){
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/header",schemaPath:"#/properties/items/items/properties/header/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs43 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.headerEn !== undefined){
const _errs45 = errors;
if(typeof data1.headerEn !== "string"){
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/headerEn",schemaPath:"#/properties/items/items/properties/headerEn/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs45 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.description !== undefined){
const _errs47 = errors;
if(typeof data1.description !== "string"){
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/description",schemaPath:"#/properties/items/items/properties/description/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs47 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.descriptionEn !== undefined){
const _errs49 = errors;
if(typeof data1.descriptionEn !== "string"){
validate12.errors = [{instancePath:instancePath+"/items/" + i0+"/descriptionEn",schemaPath:"#/properties/items/items/properties/descriptionEn/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs49 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.activeFrom !== undefined){
let data17 = data1.activeFrom;
const _errs51 = errors;
const _errs52 = errors;
let valid11 = false;
const _errs53 = errors;
if(errors === _errs53){
if(errors === _errs53){
if(typeof data17 === "string"){
if(!(formats0.test(data17))){
const err12 = {instancePath:instancePath+"/items/" + i0+"/activeFrom",schemaPath:"#/properties/items/items/properties/activeFrom/anyOf/0/format",keyword:"format",params:{format: "date-time"}};
if(vErrors === null){
vErrors = [err12];
}
else {
vErrors.push(err12);
}
errors++;
}
}
else {
const err13 = {instancePath:instancePath+"/items/" + i0+"/activeFrom",schemaPath:"#/properties/items/items/properties/activeFrom/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err13];
}
else {
vErrors.push(err13);
}
errors++;
}
}
}
var _valid4 = _errs53 === errors;
valid11 = valid11 || _valid4;
if(!valid11){
const _errs55 = errors;
if(data17 !== null){
const err14 = {instancePath:instancePath+"/items/" + i0+"/activeFrom",schemaPath:"#/properties/items/items/properties/activeFrom/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err14];
}
else {
vErrors.push(err14);
}
errors++;
}
var _valid4 = _errs55 === errors;
valid11 = valid11 || _valid4;
}
if(!valid11){
const err15 = {instancePath:instancePath+"/items/" + i0+"/activeFrom",schemaPath:"#/properties/items/items/properties/activeFrom/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err15];
}
else {
vErrors.push(err15);
}
errors++;
validate12.errors = vErrors;
return false;
}
else {
errors = _errs52;
if(vErrors !== null){
if(_errs52){
vErrors.length = _errs52;
}
else {
vErrors = null;
}
}
}
var valid2 = _errs51 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.activeTo !== undefined){
let data18 = data1.activeTo;
const _errs57 = errors;
const _errs58 = errors;
let valid12 = false;
const _errs59 = errors;
if(errors === _errs59){
if(errors === _errs59){
if(typeof data18 === "string"){
if(!(formats0.test(data18))){
const err16 = {instancePath:instancePath+"/items/" + i0+"/activeTo",schemaPath:"#/properties/items/items/properties/activeTo/anyOf/0/format",keyword:"format",params:{format: "date-time"}};
if(vErrors === null){
vErrors = [err16];
}
else {
vErrors.push(err16);
}
errors++;
}
}
else {
const err17 = {instancePath:instancePath+"/items/" + i0+"/activeTo",schemaPath:"#/properties/items/items/properties/activeTo/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err17];
}
else {
vErrors.push(err17);
}
errors++;
}
}
}
var _valid5 = _errs59 === errors;
valid12 = valid12 || _valid5;
if(!valid12){
const _errs61 = errors;
if(data18 !== null){
const err18 = {instancePath:instancePath+"/items/" + i0+"/activeTo",schemaPath:"#/properties/items/items/properties/activeTo/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err18];
}
else {
vErrors.push(err18);
}
errors++;
}
var _valid5 = _errs61 === errors;
valid12 = valid12 || _valid5;
}
if(!valid12){
const err19 = {instancePath:instancePath+"/items/" + i0+"/activeTo",schemaPath:"#/properties/items/items/properties/activeTo/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err19];
}
else {
vErrors.push(err19);
}
errors++;
validate12.errors = vErrors;
return false;
}
else {
errors = _errs58;
if(vErrors !== null){
if(_errs58){
vErrors.length = _errs58;
}
else {
vErrors = null;
}
}
}
var valid2 = _errs57 === errors;
}
else {
var valid2 = true;
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate12.errors = [{instancePath:instancePath+"/items/" + i0,schemaPath:"#/properties/items/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid1 = _errs3 === errors;
if(!valid1){
break;
}
}
}
else {
validate12.errors = [{instancePath:instancePath+"/items",schemaPath:"#/properties/items/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
}
}
}
else {
validate12.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate12.errors = vErrors;
return errors === 0;
}

export const isBusDeparturesResponse = validate13;
const schema14 = {"type":"object","required":["items","feedTimestamp"],"properties":{"items":{"type":"array","items":{"type":"object","required":["routeId","tripId","serviceDate","directionId","headsign","headsignEn","stopId","stopSequence","scheduledTime","delaySec","status","fetchedAt"],"properties":{"routeId":{"type":"string"},"tripId":{"type":"string"},"serviceDate":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"},"directionId":{"anyOf":[{"type":"integer"},{"type":"null"}]},"headsign":{"type":"string"},"headsignEn":{"anyOf":[{"type":"string"},{"type":"null"}]},"stopId":{"type":"string"},"stopSequence":{"type":"integer"},"scheduledTime":{"type":"string","format":"date-time"},"delaySec":{"anyOf":[{"type":"integer"},{"type":"null"}]},"status":{"enum":["scheduled","live","canceled","skipped"]},"fetchedAt":{"anyOf":[{"type":"string","format":"date-time"},{"type":"null"}]}}}},"feedTimestamp":{"anyOf":[{"type":"string","format":"date-time"},{"type":"null"}]}}};

function validate13(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((data.items === undefined) && (missing0 = "items")) || ((data.feedTimestamp === undefined) && (missing0 = "feedTimestamp"))){
validate13.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.items !== undefined){
let data0 = data.items;
const _errs1 = errors;
if(errors === _errs1){
if(Array.isArray(data0)){
var valid1 = true;
const len0 = data0.length;
for(let i0=0; i0<len0; i0++){
let data1 = data0[i0];
const _errs3 = errors;
if(errors === _errs3){
if(data1 && typeof data1 == "object" && !Array.isArray(data1)){
let missing1;
if(((((((((((((data1.routeId === undefined) && (missing1 = "routeId")) || ((data1.tripId === undefined) && (missing1 = "tripId"))) || ((data1.serviceDate === undefined) && (missing1 = "serviceDate"))) || ((data1.directionId === undefined) && (missing1 = "directionId"))) || ((data1.headsign === undefined) && (missing1 = "headsign"))) || ((data1.headsignEn === undefined) && (missing1 = "headsignEn"))) || ((data1.stopId === undefined) && (missing1 = "stopId"))) || ((data1.stopSequence === undefined) && (missing1 = "stopSequence"))) || ((data1.scheduledTime === undefined) && (missing1 = "scheduledTime"))) || ((data1.delaySec === undefined) && (missing1 = "delaySec"))) || ((data1.status === undefined) && (missing1 = "status"))) || ((data1.fetchedAt === undefined) && (missing1 = "fetchedAt"))){
validate13.errors = [{instancePath:instancePath+"/items/" + i0,schemaPath:"#/properties/items/items/required",keyword:"required",params:{missingProperty: missing1}}];
return false;
}
else {
if(data1.routeId !== undefined){
const _errs5 = errors;
if(typeof data1.routeId !== "string"){
validate13.errors = [{instancePath:instancePath+"/items/" + i0+"/routeId",schemaPath:"#/properties/items/items/properties/routeId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs5 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.tripId !== undefined){
const _errs7 = errors;
if(typeof data1.tripId !== "string"){
validate13.errors = [{instancePath:instancePath+"/items/" + i0+"/tripId",schemaPath:"#/properties/items/items/properties/tripId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs7 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.serviceDate !== undefined){
let data4 = data1.serviceDate;
const _errs9 = errors;
if(errors === _errs9){
if(typeof data4 === "string"){
if(!pattern0.test(data4)){
validate13.errors = [{instancePath:instancePath+"/items/" + i0+"/serviceDate",schemaPath:"#/properties/items/items/properties/serviceDate/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}}];
return false;
}
}
else {
validate13.errors = [{instancePath:instancePath+"/items/" + i0+"/serviceDate",schemaPath:"#/properties/items/items/properties/serviceDate/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid2 = _errs9 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.directionId !== undefined){
let data5 = data1.directionId;
const _errs11 = errors;
const _errs12 = errors;
let valid3 = false;
const _errs13 = errors;
if(!(((typeof data5 == "number") && (!(data5 % 1) && !isNaN(data5))) && (isFinite(data5)))){
const err0 = {instancePath:instancePath+"/items/" + i0+"/directionId",schemaPath:"#/properties/items/items/properties/directionId/anyOf/0/type",keyword:"type",params:{type: "integer"}};
if(vErrors === null){
vErrors = [err0];
}
else {
vErrors.push(err0);
}
errors++;
}
var _valid0 = _errs13 === errors;
valid3 = valid3 || _valid0;
if(!valid3){
const _errs15 = errors;
if(data5 !== null){
const err1 = {instancePath:instancePath+"/items/" + i0+"/directionId",schemaPath:"#/properties/items/items/properties/directionId/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err1];
}
else {
vErrors.push(err1);
}
errors++;
}
var _valid0 = _errs15 === errors;
valid3 = valid3 || _valid0;
}
if(!valid3){
const err2 = {instancePath:instancePath+"/items/" + i0+"/directionId",schemaPath:"#/properties/items/items/properties/directionId/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err2];
}
else {
vErrors.push(err2);
}
errors++;
validate13.errors = vErrors;
return false;
}
else {
errors = _errs12;
if(vErrors !== null){
if(_errs12){
vErrors.length = _errs12;
}
else {
vErrors = null;
}
}
}
var valid2 = _errs11 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.headsign !== undefined){
const _errs17 = errors;
if(typeof data1.headsign !== "string"){
validate13.errors = [{instancePath:instancePath+"/items/" + i0+"/headsign",schemaPath:"#/properties/items/items/properties/headsign/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs17 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.headsignEn !== undefined){
let data7 = data1.headsignEn;
const _errs19 = errors;
const _errs20 = errors;
let valid4 = false;
const _errs21 = errors;
if(typeof data7 !== "string"){
const err3 = {instancePath:instancePath+"/items/" + i0+"/headsignEn",schemaPath:"#/properties/items/items/properties/headsignEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err3];
}
else {
vErrors.push(err3);
}
errors++;
}
var _valid1 = _errs21 === errors;
valid4 = valid4 || _valid1;
if(!valid4){
const _errs23 = errors;
if(data7 !== null){
const err4 = {instancePath:instancePath+"/items/" + i0+"/headsignEn",schemaPath:"#/properties/items/items/properties/headsignEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err4];
}
else {
vErrors.push(err4);
}
errors++;
}
var _valid1 = _errs23 === errors;
valid4 = valid4 || _valid1;
}
if(!valid4){
const err5 = {instancePath:instancePath+"/items/" + i0+"/headsignEn",schemaPath:"#/properties/items/items/properties/headsignEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err5];
}
else {
vErrors.push(err5);
}
errors++;
validate13.errors = vErrors;
return false;
}
else {
errors = _errs20;
if(vErrors !== null){
if(_errs20){
vErrors.length = _errs20;
}
else {
vErrors = null;
}
}
}
var valid2 = _errs19 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.stopId !== undefined){
const _errs25 = errors;
if(typeof data1.stopId !== "string"){
validate13.errors = [{instancePath:instancePath+"/items/" + i0+"/stopId",schemaPath:"#/properties/items/items/properties/stopId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs25 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.stopSequence !== undefined){
let data9 = data1.stopSequence;
const _errs27 = errors;
if(!(((typeof data9 == "number") && (!(data9 % 1) && !isNaN(data9))) && (isFinite(data9)))){
validate13.errors = [{instancePath:instancePath+"/items/" + i0+"/stopSequence",schemaPath:"#/properties/items/items/properties/stopSequence/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid2 = _errs27 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.scheduledTime !== undefined){
let data10 = data1.scheduledTime;
const _errs29 = errors;
if(errors === _errs29){
if(errors === _errs29){
if(typeof data10 === "string"){
if(!(formats0.test(data10))){
validate13.errors = [{instancePath:instancePath+"/items/" + i0+"/scheduledTime",schemaPath:"#/properties/items/items/properties/scheduledTime/format",keyword:"format",params:{format: "date-time"}}];
return false;
}
}
else {
validate13.errors = [{instancePath:instancePath+"/items/" + i0+"/scheduledTime",schemaPath:"#/properties/items/items/properties/scheduledTime/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
}
var valid2 = _errs29 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.delaySec !== undefined){
let data11 = data1.delaySec;
const _errs31 = errors;
const _errs32 = errors;
let valid5 = false;
const _errs33 = errors;
if(!(((typeof data11 == "number") && (!(data11 % 1) && !isNaN(data11))) && (isFinite(data11)))){
const err6 = {instancePath:instancePath+"/items/" + i0+"/delaySec",schemaPath:"#/properties/items/items/properties/delaySec/anyOf/0/type",keyword:"type",params:{type: "integer"}};
if(vErrors === null){
vErrors = [err6];
}
else {
vErrors.push(err6);
}
errors++;
}
var _valid2 = _errs33 === errors;
valid5 = valid5 || _valid2;
if(!valid5){
const _errs35 = errors;
if(data11 !== null){
const err7 = {instancePath:instancePath+"/items/" + i0+"/delaySec",schemaPath:"#/properties/items/items/properties/delaySec/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err7];
}
else {
vErrors.push(err7);
}
errors++;
}
var _valid2 = _errs35 === errors;
valid5 = valid5 || _valid2;
}
if(!valid5){
const err8 = {instancePath:instancePath+"/items/" + i0+"/delaySec",schemaPath:"#/properties/items/items/properties/delaySec/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err8];
}
else {
vErrors.push(err8);
}
errors++;
validate13.errors = vErrors;
return false;
}
else {
errors = _errs32;
if(vErrors !== null){
if(_errs32){
vErrors.length = _errs32;
}
else {
vErrors = null;
}
}
}
var valid2 = _errs31 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.status !== undefined){
let data12 = data1.status;
const _errs37 = errors;
if(!((((data12 === "scheduled") || (data12 === "live")) || (data12 === "canceled")) || (data12 === "skipped"))){
validate13.errors = [{instancePath:instancePath+"/items/" + i0+"/status",schemaPath:"#/properties/items/items/properties/status/enum",keyword:"enum",params:{allowedValues: schema14.properties.items.items.properties.status.enum}}];
return false;
}
var valid2 = _errs37 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.fetchedAt !== undefined){
let data13 = data1.fetchedAt;
const _errs38 = errors;
const _errs39 = errors;
let valid6 = false;
const _errs40 = errors;
if(errors === _errs40){
if(errors === _errs40){
if(typeof data13 === "string"){
if(!(formats0.test(data13))){
const err9 = {instancePath:instancePath+"/items/" + i0+"/fetchedAt",schemaPath:"#/properties/items/items/properties/fetchedAt/anyOf/0/format",keyword:"format",params:{format: "date-time"}};
if(vErrors === null){
vErrors = [err9];
}
else {
vErrors.push(err9);
}
errors++;
}
}
else {
const err10 = {instancePath:instancePath+"/items/" + i0+"/fetchedAt",schemaPath:"#/properties/items/items/properties/fetchedAt/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err10];
}
else {
vErrors.push(err10);
}
errors++;
}
}
}
var _valid3 = _errs40 === errors;
valid6 = valid6 || _valid3;
if(!valid6){
const _errs42 = errors;
if(data13 !== null){
const err11 = {instancePath:instancePath+"/items/" + i0+"/fetchedAt",schemaPath:"#/properties/items/items/properties/fetchedAt/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err11];
}
else {
vErrors.push(err11);
}
errors++;
}
var _valid3 = _errs42 === errors;
valid6 = valid6 || _valid3;
}
if(!valid6){
const err12 = {instancePath:instancePath+"/items/" + i0+"/fetchedAt",schemaPath:"#/properties/items/items/properties/fetchedAt/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err12];
}
else {
vErrors.push(err12);
}
errors++;
validate13.errors = vErrors;
return false;
}
else {
errors = _errs39;
if(vErrors !== null){
if(_errs39){
vErrors.length = _errs39;
}
else {
vErrors = null;
}
}
}
var valid2 = _errs38 === errors;
}
else {
var valid2 = true;
}
}
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate13.errors = [{instancePath:instancePath+"/items/" + i0,schemaPath:"#/properties/items/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid1 = _errs3 === errors;
if(!valid1){
break;
}
}
}
else {
validate13.errors = [{instancePath:instancePath+"/items",schemaPath:"#/properties/items/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.feedTimestamp !== undefined){
let data14 = data.feedTimestamp;
const _errs44 = errors;
const _errs45 = errors;
let valid7 = false;
const _errs46 = errors;
if(errors === _errs46){
if(errors === _errs46){
if(typeof data14 === "string"){
if(!(formats0.test(data14))){
const err13 = {instancePath:instancePath+"/feedTimestamp",schemaPath:"#/properties/feedTimestamp/anyOf/0/format",keyword:"format",params:{format: "date-time"}};
if(vErrors === null){
vErrors = [err13];
}
else {
vErrors.push(err13);
}
errors++;
}
}
else {
const err14 = {instancePath:instancePath+"/feedTimestamp",schemaPath:"#/properties/feedTimestamp/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err14];
}
else {
vErrors.push(err14);
}
errors++;
}
}
}
var _valid4 = _errs46 === errors;
valid7 = valid7 || _valid4;
if(!valid7){
const _errs48 = errors;
if(data14 !== null){
const err15 = {instancePath:instancePath+"/feedTimestamp",schemaPath:"#/properties/feedTimestamp/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err15];
}
else {
vErrors.push(err15);
}
errors++;
}
var _valid4 = _errs48 === errors;
valid7 = valid7 || _valid4;
}
if(!valid7){
const err16 = {instancePath:instancePath+"/feedTimestamp",schemaPath:"#/properties/feedTimestamp/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err16];
}
else {
vErrors.push(err16);
}
errors++;
validate13.errors = vErrors;
return false;
}
else {
errors = _errs45;
if(vErrors !== null){
if(_errs45){
vErrors.length = _errs45;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs44 === errors;
}
else {
var valid0 = true;
}
}
}
}
else {
validate13.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate13.errors = vErrors;
return errors === 0;
}

export const isBusSchedule = validate14;
const schema15 = {"type":"object","required":["feeds","routes","stops","services","patterns","trips"],"properties":{"feeds":{"type":"array","items":{"type":"object","required":["id","name","nameEn","timeZone","language","timetableDate","endDate"],"properties":{"id":{"type":"string"},"name":{"type":"string"},"nameEn":{"anyOf":[{"type":"string"},{"type":"null"}]},"timeZone":{"type":"string"},"language":{"type":"string"},"timetableDate":{"type":"string","pattern":"^\\d{4}-\\d{2}(-\\d{2})?$"},"endDate":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"}}}},"routes":{"type":"array","items":{"type":"object","required":["id","feedId","agencyId","routeType","name","nameEn","color"],"properties":{"id":{"type":"string"},"feedId":{"type":"string"},"agencyId":{"anyOf":[{"type":"string"},{"type":"null"}]},"routeType":{"type":"integer"},"name":{"type":"string"},"nameEn":{"anyOf":[{"type":"string"},{"type":"null"}]},"color":{"anyOf":[{"type":"string","pattern":"^#[0-9A-F]{6}$"},{"type":"null"}]}}}},"stops":{"type":"array","items":{"type":"object","required":["id","feedId","parentStationId","name","nameEn","nameKana","lat","lng"],"properties":{"id":{"type":"string"},"feedId":{"type":"string"},"parentStationId":{"anyOf":[{"type":"string"},{"type":"null"}]},"name":{"type":"string"},"nameEn":{"anyOf":[{"type":"string"},{"type":"null"}]},"nameKana":{"anyOf":[{"type":"string"},{"type":"null"}]},"lat":{"type":"number"},"lng":{"type":"number"}}}},"services":{"type":"array","items":{"type":"object","required":["id","weeklyRule","addedDates","removedDates"],"properties":{"id":{"type":"string"},"weeklyRule":{"anyOf":[{"type":"object","required":["weekdays","startDate","endDate"],"properties":{"weekdays":{"type":"array","items":{"type":"integer","minimum":1,"maximum":7}},"startDate":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"},"endDate":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"}}},{"type":"null"}]},"addedDates":{"type":"array","items":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"}},"removedDates":{"type":"array","items":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"}}}}},"patterns":{"type":"array","items":{"type":"object","required":["id","routeId","directionId","stopTimes"],"properties":{"id":{"type":"string"},"routeId":{"type":"string"},"directionId":{"anyOf":[{"type":"integer"},{"type":"null"}]},"stopTimes":{"type":"array","items":{"type":"object","required":["stopId","stopSequence","arrivalOffsetSec","departureOffsetSec","headsign","headsignEn","canBoard","canAlight"],"properties":{"stopId":{"type":"string"},"stopSequence":{"type":"integer"},"arrivalOffsetSec":{"type":"integer"},"departureOffsetSec":{"type":"integer"},"headsign":{"type":"string"},"headsignEn":{"anyOf":[{"type":"string"},{"type":"null"}]},"canBoard":{"type":"boolean"},"canAlight":{"type":"boolean"}}}}}}},"trips":{"type":"array","items":{"type":"object","required":["id","patternId","serviceId","startSec"],"properties":{"id":{"type":"string"},"patternId":{"type":"string"},"serviceId":{"type":"string"},"startSec":{"type":"integer"}}}}}};
const pattern8 = new RegExp("^\\d{4}-\\d{2}(-\\d{2})?$", "u");
const pattern10 = new RegExp("^#[0-9A-F]{6}$", "u");

function validate14(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((data.feeds === undefined) && (missing0 = "feeds")) || ((data.routes === undefined) && (missing0 = "routes"))) || ((data.stops === undefined) && (missing0 = "stops"))) || ((data.services === undefined) && (missing0 = "services"))) || ((data.patterns === undefined) && (missing0 = "patterns"))) || ((data.trips === undefined) && (missing0 = "trips"))){
validate14.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.feeds !== undefined){
let data0 = data.feeds;
const _errs1 = errors;
if(errors === _errs1){
if(Array.isArray(data0)){
var valid1 = true;
const len0 = data0.length;
for(let i0=0; i0<len0; i0++){
let data1 = data0[i0];
const _errs3 = errors;
if(errors === _errs3){
if(data1 && typeof data1 == "object" && !Array.isArray(data1)){
let missing1;
if((((((((data1.id === undefined) && (missing1 = "id")) || ((data1.name === undefined) && (missing1 = "name"))) || ((data1.nameEn === undefined) && (missing1 = "nameEn"))) || ((data1.timeZone === undefined) && (missing1 = "timeZone"))) || ((data1.language === undefined) && (missing1 = "language"))) || ((data1.timetableDate === undefined) && (missing1 = "timetableDate"))) || ((data1.endDate === undefined) && (missing1 = "endDate"))){
validate14.errors = [{instancePath:instancePath+"/feeds/" + i0,schemaPath:"#/properties/feeds/items/required",keyword:"required",params:{missingProperty: missing1}}];
return false;
}
else {
if(data1.id !== undefined){
const _errs5 = errors;
if(typeof data1.id !== "string"){
validate14.errors = [{instancePath:instancePath+"/feeds/" + i0+"/id",schemaPath:"#/properties/feeds/items/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs5 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.name !== undefined){
const _errs7 = errors;
if(typeof data1.name !== "string"){
validate14.errors = [{instancePath:instancePath+"/feeds/" + i0+"/name",schemaPath:"#/properties/feeds/items/properties/name/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs7 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.nameEn !== undefined){
let data4 = data1.nameEn;
const _errs9 = errors;
const _errs10 = errors;
let valid3 = false;
const _errs11 = errors;
if(typeof data4 !== "string"){
const err0 = {instancePath:instancePath+"/feeds/" + i0+"/nameEn",schemaPath:"#/properties/feeds/items/properties/nameEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err0];
}
else {
vErrors.push(err0);
}
errors++;
}
var _valid0 = _errs11 === errors;
valid3 = valid3 || _valid0;
if(!valid3){
const _errs13 = errors;
if(data4 !== null){
const err1 = {instancePath:instancePath+"/feeds/" + i0+"/nameEn",schemaPath:"#/properties/feeds/items/properties/nameEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err1];
}
else {
vErrors.push(err1);
}
errors++;
}
var _valid0 = _errs13 === errors;
valid3 = valid3 || _valid0;
}
if(!valid3){
const err2 = {instancePath:instancePath+"/feeds/" + i0+"/nameEn",schemaPath:"#/properties/feeds/items/properties/nameEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err2];
}
else {
vErrors.push(err2);
}
errors++;
validate14.errors = vErrors;
return false;
}
else {
errors = _errs10;
if(vErrors !== null){
if(_errs10){
vErrors.length = _errs10;
}
else {
vErrors = null;
}
}
}
var valid2 = _errs9 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.timeZone !== undefined){
const _errs15 = errors;
if(typeof data1.timeZone !== "string"){
validate14.errors = [{instancePath:instancePath+"/feeds/" + i0+"/timeZone",schemaPath:"#/properties/feeds/items/properties/timeZone/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs15 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.language !== undefined){
const _errs17 = errors;
if(typeof data1.language !== "string"){
validate14.errors = [{instancePath:instancePath+"/feeds/" + i0+"/language",schemaPath:"#/properties/feeds/items/properties/language/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs17 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.timetableDate !== undefined){
let data7 = data1.timetableDate;
const _errs19 = errors;
if(errors === _errs19){
if(typeof data7 === "string"){
if(!pattern8.test(data7)){
validate14.errors = [{instancePath:instancePath+"/feeds/" + i0+"/timetableDate",schemaPath:"#/properties/feeds/items/properties/timetableDate/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}(-\\d{2})?$"}}];
return false;
}
}
else {
validate14.errors = [{instancePath:instancePath+"/feeds/" + i0+"/timetableDate",schemaPath:"#/properties/feeds/items/properties/timetableDate/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid2 = _errs19 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data1.endDate !== undefined){
let data8 = data1.endDate;
const _errs21 = errors;
if(errors === _errs21){
if(typeof data8 === "string"){
if(!pattern0.test(data8)){
validate14.errors = [{instancePath:instancePath+"/feeds/" + i0+"/endDate",schemaPath:"#/properties/feeds/items/properties/endDate/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}}];
return false;
}
}
else {
validate14.errors = [{instancePath:instancePath+"/feeds/" + i0+"/endDate",schemaPath:"#/properties/feeds/items/properties/endDate/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid2 = _errs21 === errors;
}
else {
var valid2 = true;
}
}
}
}
}
}
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/feeds/" + i0,schemaPath:"#/properties/feeds/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid1 = _errs3 === errors;
if(!valid1){
break;
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/feeds",schemaPath:"#/properties/feeds/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.routes !== undefined){
let data9 = data.routes;
const _errs23 = errors;
if(errors === _errs23){
if(Array.isArray(data9)){
var valid4 = true;
const len1 = data9.length;
for(let i1=0; i1<len1; i1++){
let data10 = data9[i1];
const _errs25 = errors;
if(errors === _errs25){
if(data10 && typeof data10 == "object" && !Array.isArray(data10)){
let missing2;
if((((((((data10.id === undefined) && (missing2 = "id")) || ((data10.feedId === undefined) && (missing2 = "feedId"))) || ((data10.agencyId === undefined) && (missing2 = "agencyId"))) || ((data10.routeType === undefined) && (missing2 = "routeType"))) || ((data10.name === undefined) && (missing2 = "name"))) || ((data10.nameEn === undefined) && (missing2 = "nameEn"))) || ((data10.color === undefined) && (missing2 = "color"))){
validate14.errors = [{instancePath:instancePath+"/routes/" + i1,schemaPath:"#/properties/routes/items/required",keyword:"required",params:{missingProperty: missing2}}];
return false;
}
else {
if(data10.id !== undefined){
const _errs27 = errors;
if(typeof data10.id !== "string"){
validate14.errors = [{instancePath:instancePath+"/routes/" + i1+"/id",schemaPath:"#/properties/routes/items/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid5 = _errs27 === errors;
}
else {
var valid5 = true;
}
if(valid5){
if(data10.feedId !== undefined){
const _errs29 = errors;
if(typeof data10.feedId !== "string"){
validate14.errors = [{instancePath:instancePath+"/routes/" + i1+"/feedId",schemaPath:"#/properties/routes/items/properties/feedId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid5 = _errs29 === errors;
}
else {
var valid5 = true;
}
if(valid5){
if(data10.agencyId !== undefined){
let data13 = data10.agencyId;
const _errs31 = errors;
const _errs32 = errors;
let valid6 = false;
const _errs33 = errors;
if(typeof data13 !== "string"){
const err3 = {instancePath:instancePath+"/routes/" + i1+"/agencyId",schemaPath:"#/properties/routes/items/properties/agencyId/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err3];
}
else {
vErrors.push(err3);
}
errors++;
}
var _valid1 = _errs33 === errors;
valid6 = valid6 || _valid1;
if(!valid6){
const _errs35 = errors;
if(data13 !== null){
const err4 = {instancePath:instancePath+"/routes/" + i1+"/agencyId",schemaPath:"#/properties/routes/items/properties/agencyId/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err4];
}
else {
vErrors.push(err4);
}
errors++;
}
var _valid1 = _errs35 === errors;
valid6 = valid6 || _valid1;
}
if(!valid6){
const err5 = {instancePath:instancePath+"/routes/" + i1+"/agencyId",schemaPath:"#/properties/routes/items/properties/agencyId/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err5];
}
else {
vErrors.push(err5);
}
errors++;
validate14.errors = vErrors;
return false;
}
else {
errors = _errs32;
if(vErrors !== null){
if(_errs32){
vErrors.length = _errs32;
}
else {
vErrors = null;
}
}
}
var valid5 = _errs31 === errors;
}
else {
var valid5 = true;
}
if(valid5){
if(data10.routeType !== undefined){
let data14 = data10.routeType;
const _errs37 = errors;
if(!(((typeof data14 == "number") && (!(data14 % 1) && !isNaN(data14))) && (isFinite(data14)))){
validate14.errors = [{instancePath:instancePath+"/routes/" + i1+"/routeType",schemaPath:"#/properties/routes/items/properties/routeType/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid5 = _errs37 === errors;
}
else {
var valid5 = true;
}
if(valid5){
if(data10.name !== undefined){
const _errs39 = errors;
if(typeof data10.name !== "string"){
validate14.errors = [{instancePath:instancePath+"/routes/" + i1+"/name",schemaPath:"#/properties/routes/items/properties/name/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid5 = _errs39 === errors;
}
else {
var valid5 = true;
}
if(valid5){
if(data10.nameEn !== undefined){
let data16 = data10.nameEn;
const _errs41 = errors;
const _errs42 = errors;
let valid7 = false;
const _errs43 = errors;
if(typeof data16 !== "string"){
const err6 = {instancePath:instancePath+"/routes/" + i1+"/nameEn",schemaPath:"#/properties/routes/items/properties/nameEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err6];
}
else {
vErrors.push(err6);
}
errors++;
}
var _valid2 = _errs43 === errors;
valid7 = valid7 || _valid2;
if(!valid7){
const _errs45 = errors;
if(data16 !== null){
const err7 = {instancePath:instancePath+"/routes/" + i1+"/nameEn",schemaPath:"#/properties/routes/items/properties/nameEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err7];
}
else {
vErrors.push(err7);
}
errors++;
}
var _valid2 = _errs45 === errors;
valid7 = valid7 || _valid2;
}
if(!valid7){
const err8 = {instancePath:instancePath+"/routes/" + i1+"/nameEn",schemaPath:"#/properties/routes/items/properties/nameEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err8];
}
else {
vErrors.push(err8);
}
errors++;
validate14.errors = vErrors;
return false;
}
else {
errors = _errs42;
if(vErrors !== null){
if(_errs42){
vErrors.length = _errs42;
}
else {
vErrors = null;
}
}
}
var valid5 = _errs41 === errors;
}
else {
var valid5 = true;
}
if(valid5){
if(data10.color !== undefined){
let data17 = data10.color;
const _errs47 = errors;
const _errs48 = errors;
let valid8 = false;
const _errs49 = errors;
if(errors === _errs49){
if(typeof data17 === "string"){
if(!pattern10.test(data17)){
const err9 = {instancePath:instancePath+"/routes/" + i1+"/color",schemaPath:"#/properties/routes/items/properties/color/anyOf/0/pattern",keyword:"pattern",params:{pattern: "^#[0-9A-F]{6}$"}};
if(vErrors === null){
vErrors = [err9];
}
else {
vErrors.push(err9);
}
errors++;
}
}
else {
const err10 = {instancePath:instancePath+"/routes/" + i1+"/color",schemaPath:"#/properties/routes/items/properties/color/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err10];
}
else {
vErrors.push(err10);
}
errors++;
}
}
var _valid3 = _errs49 === errors;
valid8 = valid8 || _valid3;
if(!valid8){
const _errs51 = errors;
if(data17 !== null){
const err11 = {instancePath:instancePath+"/routes/" + i1+"/color",schemaPath:"#/properties/routes/items/properties/color/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err11];
}
else {
vErrors.push(err11);
}
errors++;
}
var _valid3 = _errs51 === errors;
valid8 = valid8 || _valid3;
}
if(!valid8){
const err12 = {instancePath:instancePath+"/routes/" + i1+"/color",schemaPath:"#/properties/routes/items/properties/color/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err12];
}
else {
vErrors.push(err12);
}
errors++;
validate14.errors = vErrors;
return false;
}
else {
errors = _errs48;
if(vErrors !== null){
if(_errs48){
vErrors.length = _errs48;
}
else {
vErrors = null;
}
}
}
var valid5 = _errs47 === errors;
}
else {
var valid5 = true;
}
}
}
}
}
}
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/routes/" + i1,schemaPath:"#/properties/routes/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid4 = _errs25 === errors;
if(!valid4){
break;
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/routes",schemaPath:"#/properties/routes/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs23 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.stops !== undefined){
let data18 = data.stops;
const _errs53 = errors;
if(errors === _errs53){
if(Array.isArray(data18)){
var valid9 = true;
const len2 = data18.length;
for(let i2=0; i2<len2; i2++){
let data19 = data18[i2];
const _errs55 = errors;
if(errors === _errs55){
if(data19 && typeof data19 == "object" && !Array.isArray(data19)){
let missing3;
if(((((((((data19.id === undefined) && (missing3 = "id")) || ((data19.feedId === undefined) && (missing3 = "feedId"))) || ((data19.parentStationId === undefined) && (missing3 = "parentStationId"))) || ((data19.name === undefined) && (missing3 = "name"))) || ((data19.nameEn === undefined) && (missing3 = "nameEn"))) || ((data19.nameKana === undefined) && (missing3 = "nameKana"))) || ((data19.lat === undefined) && (missing3 = "lat"))) || ((data19.lng === undefined) && (missing3 = "lng"))){
validate14.errors = [{instancePath:instancePath+"/stops/" + i2,schemaPath:"#/properties/stops/items/required",keyword:"required",params:{missingProperty: missing3}}];
return false;
}
else {
if(data19.id !== undefined){
const _errs57 = errors;
if(typeof data19.id !== "string"){
validate14.errors = [{instancePath:instancePath+"/stops/" + i2+"/id",schemaPath:"#/properties/stops/items/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid10 = _errs57 === errors;
}
else {
var valid10 = true;
}
if(valid10){
if(data19.feedId !== undefined){
const _errs59 = errors;
if(typeof data19.feedId !== "string"){
validate14.errors = [{instancePath:instancePath+"/stops/" + i2+"/feedId",schemaPath:"#/properties/stops/items/properties/feedId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid10 = _errs59 === errors;
}
else {
var valid10 = true;
}
if(valid10){
if(data19.parentStationId !== undefined){
let data22 = data19.parentStationId;
const _errs61 = errors;
const _errs62 = errors;
let valid11 = false;
const _errs63 = errors;
if(typeof data22 !== "string"){
const err13 = {instancePath:instancePath+"/stops/" + i2+"/parentStationId",schemaPath:"#/properties/stops/items/properties/parentStationId/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err13];
}
else {
vErrors.push(err13);
}
errors++;
}
var _valid4 = _errs63 === errors;
valid11 = valid11 || _valid4;
if(!valid11){
const _errs65 = errors;
if(data22 !== null){
const err14 = {instancePath:instancePath+"/stops/" + i2+"/parentStationId",schemaPath:"#/properties/stops/items/properties/parentStationId/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err14];
}
else {
vErrors.push(err14);
}
errors++;
}
var _valid4 = _errs65 === errors;
valid11 = valid11 || _valid4;
}
if(!valid11){
const err15 = {instancePath:instancePath+"/stops/" + i2+"/parentStationId",schemaPath:"#/properties/stops/items/properties/parentStationId/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err15];
}
else {
vErrors.push(err15);
}
errors++;
validate14.errors = vErrors;
return false;
}
else {
errors = _errs62;
if(vErrors !== null){
if(_errs62){
vErrors.length = _errs62;
}
else {
vErrors = null;
}
}
}
var valid10 = _errs61 === errors;
}
else {
var valid10 = true;
}
if(valid10){
if(data19.name !== undefined){
const _errs67 = errors;
if(typeof data19.name !== "string"){
validate14.errors = [{instancePath:instancePath+"/stops/" + i2+"/name",schemaPath:"#/properties/stops/items/properties/name/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid10 = _errs67 === errors;
}
else {
var valid10 = true;
}
if(valid10){
if(data19.nameEn !== undefined){
let data24 = data19.nameEn;
const _errs69 = errors;
const _errs70 = errors;
let valid12 = false;
const _errs71 = errors;
if(typeof data24 !== "string"){
const err16 = {instancePath:instancePath+"/stops/" + i2+"/nameEn",schemaPath:"#/properties/stops/items/properties/nameEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err16];
}
else {
vErrors.push(err16);
}
errors++;
}
var _valid5 = _errs71 === errors;
valid12 = valid12 || _valid5;
if(!valid12){
const _errs73 = errors;
if(data24 !== null){
const err17 = {instancePath:instancePath+"/stops/" + i2+"/nameEn",schemaPath:"#/properties/stops/items/properties/nameEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err17];
}
else {
vErrors.push(err17);
}
errors++;
}
var _valid5 = _errs73 === errors;
valid12 = valid12 || _valid5;
}
if(!valid12){
const err18 = {instancePath:instancePath+"/stops/" + i2+"/nameEn",schemaPath:"#/properties/stops/items/properties/nameEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err18];
}
else {
vErrors.push(err18);
}
errors++;
validate14.errors = vErrors;
return false;
}
else {
errors = _errs70;
if(vErrors !== null){
if(_errs70){
vErrors.length = _errs70;
}
else {
vErrors = null;
}
}
}
var valid10 = _errs69 === errors;
}
else {
var valid10 = true;
}
if(valid10){
if(data19.nameKana !== undefined){
let data25 = data19.nameKana;
const _errs75 = errors;
const _errs76 = errors;
let valid13 = false;
const _errs77 = errors;
if(typeof data25 !== "string"){
const err19 = {instancePath:instancePath+"/stops/" + i2+"/nameKana",schemaPath:"#/properties/stops/items/properties/nameKana/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err19];
}
else {
vErrors.push(err19);
}
errors++;
}
var _valid6 = _errs77 === errors;
valid13 = valid13 || _valid6;
if(!valid13){
const _errs79 = errors;
if(data25 !== null){
const err20 = {instancePath:instancePath+"/stops/" + i2+"/nameKana",schemaPath:"#/properties/stops/items/properties/nameKana/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err20];
}
else {
vErrors.push(err20);
}
errors++;
}
var _valid6 = _errs79 === errors;
valid13 = valid13 || _valid6;
}
if(!valid13){
const err21 = {instancePath:instancePath+"/stops/" + i2+"/nameKana",schemaPath:"#/properties/stops/items/properties/nameKana/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err21];
}
else {
vErrors.push(err21);
}
errors++;
validate14.errors = vErrors;
return false;
}
else {
errors = _errs76;
if(vErrors !== null){
if(_errs76){
vErrors.length = _errs76;
}
else {
vErrors = null;
}
}
}
var valid10 = _errs75 === errors;
}
else {
var valid10 = true;
}
if(valid10){
if(data19.lat !== undefined){
let data26 = data19.lat;
const _errs81 = errors;
if(!((typeof data26 == "number") && (isFinite(data26)))){
validate14.errors = [{instancePath:instancePath+"/stops/" + i2+"/lat",schemaPath:"#/properties/stops/items/properties/lat/type",keyword:"type",params:{type: "number"}}];
return false;
}
var valid10 = _errs81 === errors;
}
else {
var valid10 = true;
}
if(valid10){
if(data19.lng !== undefined){
let data27 = data19.lng;
const _errs83 = errors;
if(!((typeof data27 == "number") && (isFinite(data27)))){
validate14.errors = [{instancePath:instancePath+"/stops/" + i2+"/lng",schemaPath:"#/properties/stops/items/properties/lng/type",keyword:"type",params:{type: "number"}}];
return false;
}
var valid10 = _errs83 === errors;
}
else {
var valid10 = true;
}
}
}
}
}
}
}
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/stops/" + i2,schemaPath:"#/properties/stops/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid9 = _errs55 === errors;
if(!valid9){
break;
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/stops",schemaPath:"#/properties/stops/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs53 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.services !== undefined){
let data28 = data.services;
const _errs85 = errors;
if(errors === _errs85){
if(Array.isArray(data28)){
var valid14 = true;
const len3 = data28.length;
for(let i3=0; i3<len3; i3++){
let data29 = data28[i3];
const _errs87 = errors;
if(errors === _errs87){
if(data29 && typeof data29 == "object" && !Array.isArray(data29)){
let missing4;
if(((((data29.id === undefined) && (missing4 = "id")) || ((data29.weeklyRule === undefined) && (missing4 = "weeklyRule"))) || ((data29.addedDates === undefined) && (missing4 = "addedDates"))) || ((data29.removedDates === undefined) && (missing4 = "removedDates"))){
validate14.errors = [{instancePath:instancePath+"/services/" + i3,schemaPath:"#/properties/services/items/required",keyword:"required",params:{missingProperty: missing4}}];
return false;
}
else {
if(data29.id !== undefined){
const _errs89 = errors;
if(typeof data29.id !== "string"){
validate14.errors = [{instancePath:instancePath+"/services/" + i3+"/id",schemaPath:"#/properties/services/items/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid15 = _errs89 === errors;
}
else {
var valid15 = true;
}
if(valid15){
if(data29.weeklyRule !== undefined){
let data31 = data29.weeklyRule;
const _errs91 = errors;
const _errs92 = errors;
let valid16 = false;
const _errs93 = errors;
if(errors === _errs93){
if(data31 && typeof data31 == "object" && !Array.isArray(data31)){
let missing5;
if((((data31.weekdays === undefined) && (missing5 = "weekdays")) || ((data31.startDate === undefined) && (missing5 = "startDate"))) || ((data31.endDate === undefined) && (missing5 = "endDate"))){
const err22 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule",schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/0/required",keyword:"required",params:{missingProperty: missing5}};
if(vErrors === null){
vErrors = [err22];
}
else {
vErrors.push(err22);
}
errors++;
}
else {
if(data31.weekdays !== undefined){
let data32 = data31.weekdays;
const _errs95 = errors;
if(errors === _errs95){
if(Array.isArray(data32)){
var valid18 = true;
const len4 = data32.length;
for(let i4=0; i4<len4; i4++){
let data33 = data32[i4];
const _errs97 = errors;
if(!(((typeof data33 == "number") && (!(data33 % 1) && !isNaN(data33))) && (isFinite(data33)))){
const err23 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule/weekdays/" + i4,schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/0/properties/weekdays/items/type",keyword:"type",params:{type: "integer"}};
if(vErrors === null){
vErrors = [err23];
}
else {
vErrors.push(err23);
}
errors++;
}
if(errors === _errs97){
if((typeof data33 == "number") && (isFinite(data33))){
if(data33 > 7 || isNaN(data33)){
const err24 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule/weekdays/" + i4,schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/0/properties/weekdays/items/maximum",keyword:"maximum",params:{comparison: "<=", limit: 7}};
if(vErrors === null){
vErrors = [err24];
}
else {
vErrors.push(err24);
}
errors++;
}
else {
if(data33 < 1 || isNaN(data33)){
const err25 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule/weekdays/" + i4,schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/0/properties/weekdays/items/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}};
if(vErrors === null){
vErrors = [err25];
}
else {
vErrors.push(err25);
}
errors++;
}
}
}
}
var valid18 = _errs97 === errors;
if(!valid18){
break;
}
}
}
else {
const err26 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule/weekdays",schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/0/properties/weekdays/type",keyword:"type",params:{type: "array"}};
if(vErrors === null){
vErrors = [err26];
}
else {
vErrors.push(err26);
}
errors++;
}
}
var valid17 = _errs95 === errors;
}
else {
var valid17 = true;
}
if(valid17){
if(data31.startDate !== undefined){
let data34 = data31.startDate;
const _errs99 = errors;
if(errors === _errs99){
if(typeof data34 === "string"){
if(!pattern0.test(data34)){
const err27 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule/startDate",schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/0/properties/startDate/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}};
if(vErrors === null){
vErrors = [err27];
}
else {
vErrors.push(err27);
}
errors++;
}
}
else {
const err28 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule/startDate",schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/0/properties/startDate/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err28];
}
else {
vErrors.push(err28);
}
errors++;
}
}
var valid17 = _errs99 === errors;
}
else {
var valid17 = true;
}
if(valid17){
if(data31.endDate !== undefined){
let data35 = data31.endDate;
const _errs101 = errors;
if(errors === _errs101){
if(typeof data35 === "string"){
if(!pattern0.test(data35)){
const err29 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule/endDate",schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/0/properties/endDate/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}};
if(vErrors === null){
vErrors = [err29];
}
else {
vErrors.push(err29);
}
errors++;
}
}
else {
const err30 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule/endDate",schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/0/properties/endDate/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err30];
}
else {
vErrors.push(err30);
}
errors++;
}
}
var valid17 = _errs101 === errors;
}
else {
var valid17 = true;
}
}
}
}
}
else {
const err31 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule",schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/0/type",keyword:"type",params:{type: "object"}};
if(vErrors === null){
vErrors = [err31];
}
else {
vErrors.push(err31);
}
errors++;
}
}
var _valid7 = _errs93 === errors;
valid16 = valid16 || _valid7;
if(!valid16){
const _errs103 = errors;
if(data31 !== null){
const err32 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule",schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err32];
}
else {
vErrors.push(err32);
}
errors++;
}
var _valid7 = _errs103 === errors;
valid16 = valid16 || _valid7;
}
if(!valid16){
const err33 = {instancePath:instancePath+"/services/" + i3+"/weeklyRule",schemaPath:"#/properties/services/items/properties/weeklyRule/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err33];
}
else {
vErrors.push(err33);
}
errors++;
validate14.errors = vErrors;
return false;
}
else {
errors = _errs92;
if(vErrors !== null){
if(_errs92){
vErrors.length = _errs92;
}
else {
vErrors = null;
}
}
}
var valid15 = _errs91 === errors;
}
else {
var valid15 = true;
}
if(valid15){
if(data29.addedDates !== undefined){
let data36 = data29.addedDates;
const _errs105 = errors;
if(errors === _errs105){
if(Array.isArray(data36)){
var valid19 = true;
const len5 = data36.length;
for(let i5=0; i5<len5; i5++){
let data37 = data36[i5];
const _errs107 = errors;
if(errors === _errs107){
if(typeof data37 === "string"){
if(!pattern0.test(data37)){
validate14.errors = [{instancePath:instancePath+"/services/" + i3+"/addedDates/" + i5,schemaPath:"#/properties/services/items/properties/addedDates/items/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}}];
return false;
}
}
else {
validate14.errors = [{instancePath:instancePath+"/services/" + i3+"/addedDates/" + i5,schemaPath:"#/properties/services/items/properties/addedDates/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid19 = _errs107 === errors;
if(!valid19){
break;
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/services/" + i3+"/addedDates",schemaPath:"#/properties/services/items/properties/addedDates/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid15 = _errs105 === errors;
}
else {
var valid15 = true;
}
if(valid15){
if(data29.removedDates !== undefined){
let data38 = data29.removedDates;
const _errs109 = errors;
if(errors === _errs109){
if(Array.isArray(data38)){
var valid20 = true;
const len6 = data38.length;
for(let i6=0; i6<len6; i6++){
let data39 = data38[i6];
const _errs111 = errors;
if(errors === _errs111){
if(typeof data39 === "string"){
if(!pattern0.test(data39)){
validate14.errors = [{instancePath:instancePath+"/services/" + i3+"/removedDates/" + i6,schemaPath:"#/properties/services/items/properties/removedDates/items/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}}];
return false;
}
}
else {
validate14.errors = [{instancePath:instancePath+"/services/" + i3+"/removedDates/" + i6,schemaPath:"#/properties/services/items/properties/removedDates/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid20 = _errs111 === errors;
if(!valid20){
break;
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/services/" + i3+"/removedDates",schemaPath:"#/properties/services/items/properties/removedDates/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid15 = _errs109 === errors;
}
else {
var valid15 = true;
}
}
}
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/services/" + i3,schemaPath:"#/properties/services/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid14 = _errs87 === errors;
if(!valid14){
break;
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/services",schemaPath:"#/properties/services/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs85 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.patterns !== undefined){
let data40 = data.patterns;
const _errs113 = errors;
if(errors === _errs113){
if(Array.isArray(data40)){
var valid21 = true;
const len7 = data40.length;
for(let i7=0; i7<len7; i7++){
let data41 = data40[i7];
const _errs115 = errors;
if(errors === _errs115){
if(data41 && typeof data41 == "object" && !Array.isArray(data41)){
let missing6;
if(((((data41.id === undefined) && (missing6 = "id")) || ((data41.routeId === undefined) && (missing6 = "routeId"))) || ((data41.directionId === undefined) && (missing6 = "directionId"))) || ((data41.stopTimes === undefined) && (missing6 = "stopTimes"))){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7,schemaPath:"#/properties/patterns/items/required",keyword:"required",params:{missingProperty: missing6}}];
return false;
}
else {
if(data41.id !== undefined){
const _errs117 = errors;
if(typeof data41.id !== "string"){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/id",schemaPath:"#/properties/patterns/items/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid22 = _errs117 === errors;
}
else {
var valid22 = true;
}
if(valid22){
if(data41.routeId !== undefined){
const _errs119 = errors;
if(typeof data41.routeId !== "string"){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/routeId",schemaPath:"#/properties/patterns/items/properties/routeId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid22 = _errs119 === errors;
}
else {
var valid22 = true;
}
if(valid22){
if(data41.directionId !== undefined){
let data44 = data41.directionId;
const _errs121 = errors;
const _errs122 = errors;
let valid23 = false;
const _errs123 = errors;
if(!(((typeof data44 == "number") && (!(data44 % 1) && !isNaN(data44))) && (isFinite(data44)))){
const err34 = {instancePath:instancePath+"/patterns/" + i7+"/directionId",schemaPath:"#/properties/patterns/items/properties/directionId/anyOf/0/type",keyword:"type",params:{type: "integer"}};
if(vErrors === null){
vErrors = [err34];
}
else {
vErrors.push(err34);
}
errors++;
}
var _valid8 = _errs123 === errors;
valid23 = valid23 || _valid8;
if(!valid23){
const _errs125 = errors;
if(data44 !== null){
const err35 = {instancePath:instancePath+"/patterns/" + i7+"/directionId",schemaPath:"#/properties/patterns/items/properties/directionId/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err35];
}
else {
vErrors.push(err35);
}
errors++;
}
var _valid8 = _errs125 === errors;
valid23 = valid23 || _valid8;
}
if(!valid23){
const err36 = {instancePath:instancePath+"/patterns/" + i7+"/directionId",schemaPath:"#/properties/patterns/items/properties/directionId/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err36];
}
else {
vErrors.push(err36);
}
errors++;
validate14.errors = vErrors;
return false;
}
else {
errors = _errs122;
if(vErrors !== null){
if(_errs122){
vErrors.length = _errs122;
}
else {
vErrors = null;
}
}
}
var valid22 = _errs121 === errors;
}
else {
var valid22 = true;
}
if(valid22){
if(data41.stopTimes !== undefined){
let data45 = data41.stopTimes;
const _errs127 = errors;
if(errors === _errs127){
if(Array.isArray(data45)){
var valid24 = true;
const len8 = data45.length;
for(let i8=0; i8<len8; i8++){
let data46 = data45[i8];
const _errs129 = errors;
if(errors === _errs129){
if(data46 && typeof data46 == "object" && !Array.isArray(data46)){
let missing7;
if(((((((((data46.stopId === undefined) && (missing7 = "stopId")) || ((data46.stopSequence === undefined) && (missing7 = "stopSequence"))) || ((data46.arrivalOffsetSec === undefined) && (missing7 = "arrivalOffsetSec"))) || ((data46.departureOffsetSec === undefined) && (missing7 = "departureOffsetSec"))) || ((data46.headsign === undefined) && (missing7 = "headsign"))) || ((data46.headsignEn === undefined) && (missing7 = "headsignEn"))) || ((data46.canBoard === undefined) && (missing7 = "canBoard"))) || ((data46.canAlight === undefined) && (missing7 = "canAlight"))){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8,schemaPath:"#/properties/patterns/items/properties/stopTimes/items/required",keyword:"required",params:{missingProperty: missing7}}];
return false;
}
else {
if(data46.stopId !== undefined){
const _errs131 = errors;
if(typeof data46.stopId !== "string"){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8+"/stopId",schemaPath:"#/properties/patterns/items/properties/stopTimes/items/properties/stopId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid25 = _errs131 === errors;
}
else {
var valid25 = true;
}
if(valid25){
if(data46.stopSequence !== undefined){
let data48 = data46.stopSequence;
const _errs133 = errors;
if(!(((typeof data48 == "number") && (!(data48 % 1) && !isNaN(data48))) && (isFinite(data48)))){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8+"/stopSequence",schemaPath:"#/properties/patterns/items/properties/stopTimes/items/properties/stopSequence/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid25 = _errs133 === errors;
}
else {
var valid25 = true;
}
if(valid25){
if(data46.arrivalOffsetSec !== undefined){
let data49 = data46.arrivalOffsetSec;
const _errs135 = errors;
if(!(((typeof data49 == "number") && (!(data49 % 1) && !isNaN(data49))) && (isFinite(data49)))){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8+"/arrivalOffsetSec",schemaPath:"#/properties/patterns/items/properties/stopTimes/items/properties/arrivalOffsetSec/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid25 = _errs135 === errors;
}
else {
var valid25 = true;
}
if(valid25){
if(data46.departureOffsetSec !== undefined){
let data50 = data46.departureOffsetSec;
const _errs137 = errors;
if(!(((typeof data50 == "number") && (!(data50 % 1) && !isNaN(data50))) && (isFinite(data50)))){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8+"/departureOffsetSec",schemaPath:"#/properties/patterns/items/properties/stopTimes/items/properties/departureOffsetSec/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid25 = _errs137 === errors;
}
else {
var valid25 = true;
}
if(valid25){
if(data46.headsign !== undefined){
const _errs139 = errors;
if(typeof data46.headsign !== "string"){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8+"/headsign",schemaPath:"#/properties/patterns/items/properties/stopTimes/items/properties/headsign/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid25 = _errs139 === errors;
}
else {
var valid25 = true;
}
if(valid25){
if(data46.headsignEn !== undefined){
let data52 = data46.headsignEn;
const _errs141 = errors;
const _errs142 = errors;
let valid26 = false;
const _errs143 = errors;
if(typeof data52 !== "string"){
const err37 = {instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8+"/headsignEn",schemaPath:"#/properties/patterns/items/properties/stopTimes/items/properties/headsignEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err37];
}
else {
vErrors.push(err37);
}
errors++;
}
var _valid9 = _errs143 === errors;
valid26 = valid26 || _valid9;
if(!valid26){
const _errs145 = errors;
if(data52 !== null){
const err38 = {instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8+"/headsignEn",schemaPath:"#/properties/patterns/items/properties/stopTimes/items/properties/headsignEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err38];
}
else {
vErrors.push(err38);
}
errors++;
}
var _valid9 = _errs145 === errors;
valid26 = valid26 || _valid9;
}
if(!valid26){
const err39 = {instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8+"/headsignEn",schemaPath:"#/properties/patterns/items/properties/stopTimes/items/properties/headsignEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err39];
}
else {
vErrors.push(err39);
}
errors++;
validate14.errors = vErrors;
return false;
}
else {
errors = _errs142;
if(vErrors !== null){
if(_errs142){
vErrors.length = _errs142;
}
else {
vErrors = null;
}
}
}
var valid25 = _errs141 === errors;
}
else {
var valid25 = true;
}
if(valid25){
if(data46.canBoard !== undefined){
const _errs147 = errors;
if(typeof data46.canBoard !== "boolean"){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8+"/canBoard",schemaPath:"#/properties/patterns/items/properties/stopTimes/items/properties/canBoard/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid25 = _errs147 === errors;
}
else {
var valid25 = true;
}
if(valid25){
if(data46.canAlight !== undefined){
const _errs149 = errors;
if(typeof data46.canAlight !== "boolean"){
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8+"/canAlight",schemaPath:"#/properties/patterns/items/properties/stopTimes/items/properties/canAlight/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid25 = _errs149 === errors;
}
else {
var valid25 = true;
}
}
}
}
}
}
}
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/stopTimes/" + i8,schemaPath:"#/properties/patterns/items/properties/stopTimes/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid24 = _errs129 === errors;
if(!valid24){
break;
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7+"/stopTimes",schemaPath:"#/properties/patterns/items/properties/stopTimes/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid22 = _errs127 === errors;
}
else {
var valid22 = true;
}
}
}
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/patterns/" + i7,schemaPath:"#/properties/patterns/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid21 = _errs115 === errors;
if(!valid21){
break;
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/patterns",schemaPath:"#/properties/patterns/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs113 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.trips !== undefined){
let data55 = data.trips;
const _errs151 = errors;
if(errors === _errs151){
if(Array.isArray(data55)){
var valid27 = true;
const len9 = data55.length;
for(let i9=0; i9<len9; i9++){
let data56 = data55[i9];
const _errs153 = errors;
if(errors === _errs153){
if(data56 && typeof data56 == "object" && !Array.isArray(data56)){
let missing8;
if(((((data56.id === undefined) && (missing8 = "id")) || ((data56.patternId === undefined) && (missing8 = "patternId"))) || ((data56.serviceId === undefined) && (missing8 = "serviceId"))) || ((data56.startSec === undefined) && (missing8 = "startSec"))){
validate14.errors = [{instancePath:instancePath+"/trips/" + i9,schemaPath:"#/properties/trips/items/required",keyword:"required",params:{missingProperty: missing8}}];
return false;
}
else {
if(data56.id !== undefined){
const _errs155 = errors;
if(typeof data56.id !== "string"){
validate14.errors = [{instancePath:instancePath+"/trips/" + i9+"/id",schemaPath:"#/properties/trips/items/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid28 = _errs155 === errors;
}
else {
var valid28 = true;
}
if(valid28){
if(data56.patternId !== undefined){
const _errs157 = errors;
if(typeof data56.patternId !== "string"){
validate14.errors = [{instancePath:instancePath+"/trips/" + i9+"/patternId",schemaPath:"#/properties/trips/items/properties/patternId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid28 = _errs157 === errors;
}
else {
var valid28 = true;
}
if(valid28){
if(data56.serviceId !== undefined){
const _errs159 = errors;
if(typeof data56.serviceId !== "string"){
validate14.errors = [{instancePath:instancePath+"/trips/" + i9+"/serviceId",schemaPath:"#/properties/trips/items/properties/serviceId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid28 = _errs159 === errors;
}
else {
var valid28 = true;
}
if(valid28){
if(data56.startSec !== undefined){
let data60 = data56.startSec;
const _errs161 = errors;
if(!(((typeof data60 == "number") && (!(data60 % 1) && !isNaN(data60))) && (isFinite(data60)))){
validate14.errors = [{instancePath:instancePath+"/trips/" + i9+"/startSec",schemaPath:"#/properties/trips/items/properties/startSec/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid28 = _errs161 === errors;
}
else {
var valid28 = true;
}
}
}
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/trips/" + i9,schemaPath:"#/properties/trips/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid27 = _errs153 === errors;
if(!valid27){
break;
}
}
}
else {
validate14.errors = [{instancePath:instancePath+"/trips",schemaPath:"#/properties/trips/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs151 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
else {
validate14.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate14.errors = vErrors;
return errors === 0;
}

export const isBusTripResponse = validate15;
const schema16 = {"type":"object","required":["tripId","routeId","serviceDate","stops","feedTimestamp"],"properties":{"tripId":{"type":"string"},"routeId":{"type":"string"},"serviceDate":{"type":"string","pattern":"^\\d{4}-\\d{2}-\\d{2}$"},"stops":{"type":"array","items":{"type":"object","required":["stopId","stopSequence","scheduledTime","delaySec","status","fetchedAt"],"properties":{"stopId":{"type":"string"},"stopSequence":{"type":"integer"},"scheduledTime":{"type":"string","format":"date-time"},"delaySec":{"anyOf":[{"type":"integer"},{"type":"null"}]},"status":{"enum":["scheduled","live","canceled","skipped"]},"fetchedAt":{"anyOf":[{"type":"string","format":"date-time"},{"type":"null"}]}}}},"feedTimestamp":{"anyOf":[{"type":"string","format":"date-time"},{"type":"null"}]}}};

function validate15(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((((((data.tripId === undefined) && (missing0 = "tripId")) || ((data.routeId === undefined) && (missing0 = "routeId"))) || ((data.serviceDate === undefined) && (missing0 = "serviceDate"))) || ((data.stops === undefined) && (missing0 = "stops"))) || ((data.feedTimestamp === undefined) && (missing0 = "feedTimestamp"))){
validate15.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.tripId !== undefined){
const _errs1 = errors;
if(typeof data.tripId !== "string"){
validate15.errors = [{instancePath:instancePath+"/tripId",schemaPath:"#/properties/tripId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.routeId !== undefined){
const _errs3 = errors;
if(typeof data.routeId !== "string"){
validate15.errors = [{instancePath:instancePath+"/routeId",schemaPath:"#/properties/routeId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.serviceDate !== undefined){
let data2 = data.serviceDate;
const _errs5 = errors;
if(errors === _errs5){
if(typeof data2 === "string"){
if(!pattern0.test(data2)){
validate15.errors = [{instancePath:instancePath+"/serviceDate",schemaPath:"#/properties/serviceDate/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-\\d{2}-\\d{2}$"}}];
return false;
}
}
else {
validate15.errors = [{instancePath:instancePath+"/serviceDate",schemaPath:"#/properties/serviceDate/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.stops !== undefined){
let data3 = data.stops;
const _errs7 = errors;
if(errors === _errs7){
if(Array.isArray(data3)){
var valid1 = true;
const len0 = data3.length;
for(let i0=0; i0<len0; i0++){
let data4 = data3[i0];
const _errs9 = errors;
if(errors === _errs9){
if(data4 && typeof data4 == "object" && !Array.isArray(data4)){
let missing1;
if(((((((data4.stopId === undefined) && (missing1 = "stopId")) || ((data4.stopSequence === undefined) && (missing1 = "stopSequence"))) || ((data4.scheduledTime === undefined) && (missing1 = "scheduledTime"))) || ((data4.delaySec === undefined) && (missing1 = "delaySec"))) || ((data4.status === undefined) && (missing1 = "status"))) || ((data4.fetchedAt === undefined) && (missing1 = "fetchedAt"))){
validate15.errors = [{instancePath:instancePath+"/stops/" + i0,schemaPath:"#/properties/stops/items/required",keyword:"required",params:{missingProperty: missing1}}];
return false;
}
else {
if(data4.stopId !== undefined){
const _errs11 = errors;
if(typeof data4.stopId !== "string"){
validate15.errors = [{instancePath:instancePath+"/stops/" + i0+"/stopId",schemaPath:"#/properties/stops/items/properties/stopId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs11 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data4.stopSequence !== undefined){
let data6 = data4.stopSequence;
const _errs13 = errors;
if(!(((typeof data6 == "number") && (!(data6 % 1) && !isNaN(data6))) && (isFinite(data6)))){
validate15.errors = [{instancePath:instancePath+"/stops/" + i0+"/stopSequence",schemaPath:"#/properties/stops/items/properties/stopSequence/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid2 = _errs13 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data4.scheduledTime !== undefined){
let data7 = data4.scheduledTime;
const _errs15 = errors;
if(errors === _errs15){
if(errors === _errs15){
if(typeof data7 === "string"){
if(!(formats0.test(data7))){
validate15.errors = [{instancePath:instancePath+"/stops/" + i0+"/scheduledTime",schemaPath:"#/properties/stops/items/properties/scheduledTime/format",keyword:"format",params:{format: "date-time"}}];
return false;
}
}
else {
validate15.errors = [{instancePath:instancePath+"/stops/" + i0+"/scheduledTime",schemaPath:"#/properties/stops/items/properties/scheduledTime/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
}
var valid2 = _errs15 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data4.delaySec !== undefined){
let data8 = data4.delaySec;
const _errs17 = errors;
const _errs18 = errors;
let valid3 = false;
const _errs19 = errors;
if(!(((typeof data8 == "number") && (!(data8 % 1) && !isNaN(data8))) && (isFinite(data8)))){
const err0 = {instancePath:instancePath+"/stops/" + i0+"/delaySec",schemaPath:"#/properties/stops/items/properties/delaySec/anyOf/0/type",keyword:"type",params:{type: "integer"}};
if(vErrors === null){
vErrors = [err0];
}
else {
vErrors.push(err0);
}
errors++;
}
var _valid0 = _errs19 === errors;
valid3 = valid3 || _valid0;
if(!valid3){
const _errs21 = errors;
if(data8 !== null){
const err1 = {instancePath:instancePath+"/stops/" + i0+"/delaySec",schemaPath:"#/properties/stops/items/properties/delaySec/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err1];
}
else {
vErrors.push(err1);
}
errors++;
}
var _valid0 = _errs21 === errors;
valid3 = valid3 || _valid0;
}
if(!valid3){
const err2 = {instancePath:instancePath+"/stops/" + i0+"/delaySec",schemaPath:"#/properties/stops/items/properties/delaySec/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err2];
}
else {
vErrors.push(err2);
}
errors++;
validate15.errors = vErrors;
return false;
}
else {
errors = _errs18;
if(vErrors !== null){
if(_errs18){
vErrors.length = _errs18;
}
else {
vErrors = null;
}
}
}
var valid2 = _errs17 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data4.status !== undefined){
let data9 = data4.status;
const _errs23 = errors;
if(!((((data9 === "scheduled") || (data9 === "live")) || (data9 === "canceled")) || (data9 === "skipped"))){
validate15.errors = [{instancePath:instancePath+"/stops/" + i0+"/status",schemaPath:"#/properties/stops/items/properties/status/enum",keyword:"enum",params:{allowedValues: schema16.properties.stops.items.properties.status.enum}}];
return false;
}
var valid2 = _errs23 === errors;
}
else {
var valid2 = true;
}
if(valid2){
if(data4.fetchedAt !== undefined){
let data10 = data4.fetchedAt;
const _errs24 = errors;
const _errs25 = errors;
let valid4 = false;
const _errs26 = errors;
if(errors === _errs26){
if(errors === _errs26){
if(typeof data10 === "string"){
if(!(formats0.test(data10))){
const err3 = {instancePath:instancePath+"/stops/" + i0+"/fetchedAt",schemaPath:"#/properties/stops/items/properties/fetchedAt/anyOf/0/format",keyword:"format",params:{format: "date-time"}};
if(vErrors === null){
vErrors = [err3];
}
else {
vErrors.push(err3);
}
errors++;
}
}
else {
const err4 = {instancePath:instancePath+"/stops/" + i0+"/fetchedAt",schemaPath:"#/properties/stops/items/properties/fetchedAt/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err4];
}
else {
vErrors.push(err4);
}
errors++;
}
}
}
var _valid1 = _errs26 === errors;
valid4 = valid4 || _valid1;
if(!valid4){
const _errs28 = errors;
if(data10 !== null){
const err5 = {instancePath:instancePath+"/stops/" + i0+"/fetchedAt",schemaPath:"#/properties/stops/items/properties/fetchedAt/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err5];
}
else {
vErrors.push(err5);
}
errors++;
}
var _valid1 = _errs28 === errors;
valid4 = valid4 || _valid1;
}
if(!valid4){
const err6 = {instancePath:instancePath+"/stops/" + i0+"/fetchedAt",schemaPath:"#/properties/stops/items/properties/fetchedAt/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err6];
}
else {
vErrors.push(err6);
}
errors++;
validate15.errors = vErrors;
return false;
}
else {
errors = _errs25;
if(vErrors !== null){
if(_errs25){
vErrors.length = _errs25;
}
else {
vErrors = null;
}
}
}
var valid2 = _errs24 === errors;
}
else {
var valid2 = true;
}
}
}
}
}
}
}
}
else {
validate15.errors = [{instancePath:instancePath+"/stops/" + i0,schemaPath:"#/properties/stops/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid1 = _errs9 === errors;
if(!valid1){
break;
}
}
}
else {
validate15.errors = [{instancePath:instancePath+"/stops",schemaPath:"#/properties/stops/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.feedTimestamp !== undefined){
let data11 = data.feedTimestamp;
const _errs30 = errors;
const _errs31 = errors;
let valid5 = false;
const _errs32 = errors;
if(errors === _errs32){
if(errors === _errs32){
if(typeof data11 === "string"){
if(!(formats0.test(data11))){
const err7 = {instancePath:instancePath+"/feedTimestamp",schemaPath:"#/properties/feedTimestamp/anyOf/0/format",keyword:"format",params:{format: "date-time"}};
if(vErrors === null){
vErrors = [err7];
}
else {
vErrors.push(err7);
}
errors++;
}
}
else {
const err8 = {instancePath:instancePath+"/feedTimestamp",schemaPath:"#/properties/feedTimestamp/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err8];
}
else {
vErrors.push(err8);
}
errors++;
}
}
}
var _valid2 = _errs32 === errors;
valid5 = valid5 || _valid2;
if(!valid5){
const _errs34 = errors;
if(data11 !== null){
const err9 = {instancePath:instancePath+"/feedTimestamp",schemaPath:"#/properties/feedTimestamp/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err9];
}
else {
vErrors.push(err9);
}
errors++;
}
var _valid2 = _errs34 === errors;
valid5 = valid5 || _valid2;
}
if(!valid5){
const err10 = {instancePath:instancePath+"/feedTimestamp",schemaPath:"#/properties/feedTimestamp/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err10];
}
else {
vErrors.push(err10);
}
errors++;
validate15.errors = vErrors;
return false;
}
else {
errors = _errs31;
if(vErrors !== null){
if(_errs31){
vErrors.length = _errs31;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs30 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
else {
validate15.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate15.errors = vErrors;
return errors === 0;
}

export const isContentEnvelope = validate16;
const schema17 = {"type":"object","required":["items","deletedIds","cursor","isFullSnapshot"],"properties":{"items":{"type":"array","items":{}},"deletedIds":{"type":"array","items":{"type":"string"}},"cursor":{"type":"string"},"isFullSnapshot":{"type":"boolean"}}};

function validate16(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((data.items === undefined) && (missing0 = "items")) || ((data.deletedIds === undefined) && (missing0 = "deletedIds"))) || ((data.cursor === undefined) && (missing0 = "cursor"))) || ((data.isFullSnapshot === undefined) && (missing0 = "isFullSnapshot"))){
validate16.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.items !== undefined){
const _errs1 = errors;
if(errors === _errs1){
if(!(Array.isArray(data.items))){
validate16.errors = [{instancePath:instancePath+"/items",schemaPath:"#/properties/items/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.deletedIds !== undefined){
let data1 = data.deletedIds;
const _errs3 = errors;
if(errors === _errs3){
if(Array.isArray(data1)){
var valid1 = true;
const len0 = data1.length;
for(let i0=0; i0<len0; i0++){
const _errs5 = errors;
if(typeof data1[i0] !== "string"){
validate16.errors = [{instancePath:instancePath+"/deletedIds/" + i0,schemaPath:"#/properties/deletedIds/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid1 = _errs5 === errors;
if(!valid1){
break;
}
}
}
else {
validate16.errors = [{instancePath:instancePath+"/deletedIds",schemaPath:"#/properties/deletedIds/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.cursor !== undefined){
const _errs7 = errors;
if(typeof data.cursor !== "string"){
validate16.errors = [{instancePath:instancePath+"/cursor",schemaPath:"#/properties/cursor/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.isFullSnapshot !== undefined){
const _errs9 = errors;
if(typeof data.isFullSnapshot !== "boolean"){
validate16.errors = [{instancePath:instancePath+"/isFullSnapshot",schemaPath:"#/properties/isFullSnapshot/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs9 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
else {
validate16.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate16.errors = vErrors;
return errors === 0;
}

export const isCourse = validate17;
const schema18 = {"type":"object","required":["id","academicYear","code","title","titleEn","instructor","credits","room","remarks","schedules"],"properties":{"id":{"type":"string"},"academicYear":{"type":"integer"},"code":{"type":"string"},"title":{"type":"string"},"titleEn":{"anyOf":[{"type":"string"},{"type":"null"}]},"instructor":{"type":"string"},"credits":{"anyOf":[{"type":"number"},{"type":"null"}]},"room":{"anyOf":[{"type":"string"},{"type":"null"}]},"remarks":{"type":"string"},"schedules":{"type":"array","items":{"type":"object","required":["terms","slots","nonWeeklyLabels"],"properties":{"terms":{"type":"array","items":{"enum":["spring_A","spring_B","spring_C","summer_break","fall_A","fall_B","fall_C","spring_break"]}},"slots":{"type":"array","items":{"type":"object","required":["day","period"],"properties":{"day":{"type":"integer","minimum":1,"maximum":7},"period":{"type":"integer","minimum":1,"maximum":8}}}},"nonWeeklyLabels":{"type":"array","items":{"type":"string"}}}}}}};

function validate17(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((((((data.id === undefined) && (missing0 = "id")) || ((data.academicYear === undefined) && (missing0 = "academicYear"))) || ((data.code === undefined) && (missing0 = "code"))) || ((data.title === undefined) && (missing0 = "title"))) || ((data.titleEn === undefined) && (missing0 = "titleEn"))) || ((data.instructor === undefined) && (missing0 = "instructor"))) || ((data.credits === undefined) && (missing0 = "credits"))) || ((data.room === undefined) && (missing0 = "room"))) || ((data.remarks === undefined) && (missing0 = "remarks"))) || ((data.schedules === undefined) && (missing0 = "schedules"))){
validate17.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate17.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.academicYear !== undefined){
let data1 = data.academicYear;
const _errs3 = errors;
if(!(((typeof data1 == "number") && (!(data1 % 1) && !isNaN(data1))) && (isFinite(data1)))){
validate17.errors = [{instancePath:instancePath+"/academicYear",schemaPath:"#/properties/academicYear/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.code !== undefined){
const _errs5 = errors;
if(typeof data.code !== "string"){
validate17.errors = [{instancePath:instancePath+"/code",schemaPath:"#/properties/code/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.title !== undefined){
const _errs7 = errors;
if(typeof data.title !== "string"){
validate17.errors = [{instancePath:instancePath+"/title",schemaPath:"#/properties/title/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.titleEn !== undefined){
let data4 = data.titleEn;
const _errs9 = errors;
const _errs10 = errors;
let valid1 = false;
const _errs11 = errors;
if(typeof data4 !== "string"){
const err0 = {instancePath:instancePath+"/titleEn",schemaPath:"#/properties/titleEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err0];
}
else {
vErrors.push(err0);
}
errors++;
}
var _valid0 = _errs11 === errors;
valid1 = valid1 || _valid0;
if(!valid1){
const _errs13 = errors;
if(data4 !== null){
const err1 = {instancePath:instancePath+"/titleEn",schemaPath:"#/properties/titleEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err1];
}
else {
vErrors.push(err1);
}
errors++;
}
var _valid0 = _errs13 === errors;
valid1 = valid1 || _valid0;
}
if(!valid1){
const err2 = {instancePath:instancePath+"/titleEn",schemaPath:"#/properties/titleEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err2];
}
else {
vErrors.push(err2);
}
errors++;
validate17.errors = vErrors;
return false;
}
else {
errors = _errs10;
if(vErrors !== null){
if(_errs10){
vErrors.length = _errs10;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs9 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.instructor !== undefined){
const _errs15 = errors;
if(typeof data.instructor !== "string"){
validate17.errors = [{instancePath:instancePath+"/instructor",schemaPath:"#/properties/instructor/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs15 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.credits !== undefined){
let data6 = data.credits;
const _errs17 = errors;
const _errs18 = errors;
let valid2 = false;
const _errs19 = errors;
if(!((typeof data6 == "number") && (isFinite(data6)))){
const err3 = {instancePath:instancePath+"/credits",schemaPath:"#/properties/credits/anyOf/0/type",keyword:"type",params:{type: "number"}};
if(vErrors === null){
vErrors = [err3];
}
else {
vErrors.push(err3);
}
errors++;
}
var _valid1 = _errs19 === errors;
valid2 = valid2 || _valid1;
if(!valid2){
const _errs21 = errors;
if(data6 !== null){
const err4 = {instancePath:instancePath+"/credits",schemaPath:"#/properties/credits/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err4];
}
else {
vErrors.push(err4);
}
errors++;
}
var _valid1 = _errs21 === errors;
valid2 = valid2 || _valid1;
}
if(!valid2){
const err5 = {instancePath:instancePath+"/credits",schemaPath:"#/properties/credits/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err5];
}
else {
vErrors.push(err5);
}
errors++;
validate17.errors = vErrors;
return false;
}
else {
errors = _errs18;
if(vErrors !== null){
if(_errs18){
vErrors.length = _errs18;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs17 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.room !== undefined){
let data7 = data.room;
const _errs23 = errors;
const _errs24 = errors;
let valid3 = false;
const _errs25 = errors;
if(typeof data7 !== "string"){
const err6 = {instancePath:instancePath+"/room",schemaPath:"#/properties/room/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err6];
}
else {
vErrors.push(err6);
}
errors++;
}
var _valid2 = _errs25 === errors;
valid3 = valid3 || _valid2;
if(!valid3){
const _errs27 = errors;
if(data7 !== null){
const err7 = {instancePath:instancePath+"/room",schemaPath:"#/properties/room/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err7];
}
else {
vErrors.push(err7);
}
errors++;
}
var _valid2 = _errs27 === errors;
valid3 = valid3 || _valid2;
}
if(!valid3){
const err8 = {instancePath:instancePath+"/room",schemaPath:"#/properties/room/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err8];
}
else {
vErrors.push(err8);
}
errors++;
validate17.errors = vErrors;
return false;
}
else {
errors = _errs24;
if(vErrors !== null){
if(_errs24){
vErrors.length = _errs24;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs23 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.remarks !== undefined){
const _errs29 = errors;
if(typeof data.remarks !== "string"){
validate17.errors = [{instancePath:instancePath+"/remarks",schemaPath:"#/properties/remarks/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs29 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.schedules !== undefined){
let data9 = data.schedules;
const _errs31 = errors;
if(errors === _errs31){
if(Array.isArray(data9)){
var valid4 = true;
const len0 = data9.length;
for(let i0=0; i0<len0; i0++){
let data10 = data9[i0];
const _errs33 = errors;
if(errors === _errs33){
if(data10 && typeof data10 == "object" && !Array.isArray(data10)){
let missing1;
if((((data10.terms === undefined) && (missing1 = "terms")) || ((data10.slots === undefined) && (missing1 = "slots"))) || ((data10.nonWeeklyLabels === undefined) && (missing1 = "nonWeeklyLabels"))){
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0,schemaPath:"#/properties/schedules/items/required",keyword:"required",params:{missingProperty: missing1}}];
return false;
}
else {
if(data10.terms !== undefined){
let data11 = data10.terms;
const _errs35 = errors;
if(errors === _errs35){
if(Array.isArray(data11)){
var valid6 = true;
const len1 = data11.length;
for(let i1=0; i1<len1; i1++){
let data12 = data11[i1];
const _errs37 = errors;
if(!((((((((data12 === "spring_A") || (data12 === "spring_B")) || (data12 === "spring_C")) || (data12 === "summer_break")) || (data12 === "fall_A")) || (data12 === "fall_B")) || (data12 === "fall_C")) || (data12 === "spring_break"))){
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/terms/" + i1,schemaPath:"#/properties/schedules/items/properties/terms/items/enum",keyword:"enum",params:{allowedValues: schema18.properties.schedules.items.properties.terms.items.enum}}];
return false;
}
var valid6 = _errs37 === errors;
if(!valid6){
break;
}
}
}
else {
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/terms",schemaPath:"#/properties/schedules/items/properties/terms/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid5 = _errs35 === errors;
}
else {
var valid5 = true;
}
if(valid5){
if(data10.slots !== undefined){
let data13 = data10.slots;
const _errs38 = errors;
if(errors === _errs38){
if(Array.isArray(data13)){
var valid7 = true;
const len2 = data13.length;
for(let i2=0; i2<len2; i2++){
let data14 = data13[i2];
const _errs40 = errors;
if(errors === _errs40){
if(data14 && typeof data14 == "object" && !Array.isArray(data14)){
let missing2;
if(((data14.day === undefined) && (missing2 = "day")) || ((data14.period === undefined) && (missing2 = "period"))){
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/slots/" + i2,schemaPath:"#/properties/schedules/items/properties/slots/items/required",keyword:"required",params:{missingProperty: missing2}}];
return false;
}
else {
if(data14.day !== undefined){
let data15 = data14.day;
const _errs42 = errors;
if(!(((typeof data15 == "number") && (!(data15 % 1) && !isNaN(data15))) && (isFinite(data15)))){
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/slots/" + i2+"/day",schemaPath:"#/properties/schedules/items/properties/slots/items/properties/day/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs42){
if((typeof data15 == "number") && (isFinite(data15))){
if(data15 > 7 || isNaN(data15)){
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/slots/" + i2+"/day",schemaPath:"#/properties/schedules/items/properties/slots/items/properties/day/maximum",keyword:"maximum",params:{comparison: "<=", limit: 7}}];
return false;
}
else {
if(data15 < 1 || isNaN(data15)){
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/slots/" + i2+"/day",schemaPath:"#/properties/schedules/items/properties/slots/items/properties/day/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
}
var valid8 = _errs42 === errors;
}
else {
var valid8 = true;
}
if(valid8){
if(data14.period !== undefined){
let data16 = data14.period;
const _errs44 = errors;
if(!(((typeof data16 == "number") && (!(data16 % 1) && !isNaN(data16))) && (isFinite(data16)))){
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/slots/" + i2+"/period",schemaPath:"#/properties/schedules/items/properties/slots/items/properties/period/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs44){
if((typeof data16 == "number") && (isFinite(data16))){
if(data16 > 8 || isNaN(data16)){
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/slots/" + i2+"/period",schemaPath:"#/properties/schedules/items/properties/slots/items/properties/period/maximum",keyword:"maximum",params:{comparison: "<=", limit: 8}}];
return false;
}
else {
if(data16 < 1 || isNaN(data16)){
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/slots/" + i2+"/period",schemaPath:"#/properties/schedules/items/properties/slots/items/properties/period/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
}
var valid8 = _errs44 === errors;
}
else {
var valid8 = true;
}
}
}
}
else {
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/slots/" + i2,schemaPath:"#/properties/schedules/items/properties/slots/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid7 = _errs40 === errors;
if(!valid7){
break;
}
}
}
else {
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/slots",schemaPath:"#/properties/schedules/items/properties/slots/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid5 = _errs38 === errors;
}
else {
var valid5 = true;
}
if(valid5){
if(data10.nonWeeklyLabels !== undefined){
let data17 = data10.nonWeeklyLabels;
const _errs46 = errors;
if(errors === _errs46){
if(Array.isArray(data17)){
var valid9 = true;
const len3 = data17.length;
for(let i3=0; i3<len3; i3++){
const _errs48 = errors;
if(typeof data17[i3] !== "string"){
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/nonWeeklyLabels/" + i3,schemaPath:"#/properties/schedules/items/properties/nonWeeklyLabels/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid9 = _errs48 === errors;
if(!valid9){
break;
}
}
}
else {
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0+"/nonWeeklyLabels",schemaPath:"#/properties/schedules/items/properties/nonWeeklyLabels/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid5 = _errs46 === errors;
}
else {
var valid5 = true;
}
}
}
}
}
else {
validate17.errors = [{instancePath:instancePath+"/schedules/" + i0,schemaPath:"#/properties/schedules/items/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid4 = _errs33 === errors;
if(!valid4){
break;
}
}
}
else {
validate17.errors = [{instancePath:instancePath+"/schedules",schemaPath:"#/properties/schedules/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs31 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate17.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate17.errors = vErrors;
return errors === 0;
}

export const isExam = validate18;
const schema19 = {"type":"object","required":["id","courseId","academicYear","term","startsAt","durationMin","room"],"properties":{"id":{"type":"string"},"courseId":{"type":"string"},"academicYear":{"type":"integer"},"term":{"enum":["spring_A","spring_B","spring_C","summer_break","fall_A","fall_B","fall_C","spring_break"]},"startsAt":{"type":"string","format":"date-time"},"durationMin":{"type":"integer","minimum":1},"room":{"anyOf":[{"type":"string"},{"type":"null"}]}}};

function validate18(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((((((((data.id === undefined) && (missing0 = "id")) || ((data.courseId === undefined) && (missing0 = "courseId"))) || ((data.academicYear === undefined) && (missing0 = "academicYear"))) || ((data.term === undefined) && (missing0 = "term"))) || ((data.startsAt === undefined) && (missing0 = "startsAt"))) || ((data.durationMin === undefined) && (missing0 = "durationMin"))) || ((data.room === undefined) && (missing0 = "room"))){
validate18.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate18.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.courseId !== undefined){
const _errs3 = errors;
if(typeof data.courseId !== "string"){
validate18.errors = [{instancePath:instancePath+"/courseId",schemaPath:"#/properties/courseId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.academicYear !== undefined){
let data2 = data.academicYear;
const _errs5 = errors;
if(!(((typeof data2 == "number") && (!(data2 % 1) && !isNaN(data2))) && (isFinite(data2)))){
validate18.errors = [{instancePath:instancePath+"/academicYear",schemaPath:"#/properties/academicYear/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.term !== undefined){
let data3 = data.term;
const _errs7 = errors;
if(!((((((((data3 === "spring_A") || (data3 === "spring_B")) || (data3 === "spring_C")) || (data3 === "summer_break")) || (data3 === "fall_A")) || (data3 === "fall_B")) || (data3 === "fall_C")) || (data3 === "spring_break"))){
validate18.errors = [{instancePath:instancePath+"/term",schemaPath:"#/properties/term/enum",keyword:"enum",params:{allowedValues: schema19.properties.term.enum}}];
return false;
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.startsAt !== undefined){
let data4 = data.startsAt;
const _errs8 = errors;
if(errors === _errs8){
if(errors === _errs8){
if(typeof data4 === "string"){
if(!(formats0.test(data4))){
validate18.errors = [{instancePath:instancePath+"/startsAt",schemaPath:"#/properties/startsAt/format",keyword:"format",params:{format: "date-time"}}];
return false;
}
}
else {
validate18.errors = [{instancePath:instancePath+"/startsAt",schemaPath:"#/properties/startsAt/type",keyword:"type",params:{type: "string"}}];
return false;
}
}
}
var valid0 = _errs8 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.durationMin !== undefined){
let data5 = data.durationMin;
const _errs10 = errors;
if(!(((typeof data5 == "number") && (!(data5 % 1) && !isNaN(data5))) && (isFinite(data5)))){
validate18.errors = [{instancePath:instancePath+"/durationMin",schemaPath:"#/properties/durationMin/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs10){
if((typeof data5 == "number") && (isFinite(data5))){
if(data5 < 1 || isNaN(data5)){
validate18.errors = [{instancePath:instancePath+"/durationMin",schemaPath:"#/properties/durationMin/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
var valid0 = _errs10 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.room !== undefined){
let data6 = data.room;
const _errs12 = errors;
const _errs13 = errors;
let valid1 = false;
const _errs14 = errors;
if(typeof data6 !== "string"){
const err0 = {instancePath:instancePath+"/room",schemaPath:"#/properties/room/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err0];
}
else {
vErrors.push(err0);
}
errors++;
}
var _valid0 = _errs14 === errors;
valid1 = valid1 || _valid0;
if(!valid1){
const _errs16 = errors;
if(data6 !== null){
const err1 = {instancePath:instancePath+"/room",schemaPath:"#/properties/room/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err1];
}
else {
vErrors.push(err1);
}
errors++;
}
var _valid0 = _errs16 === errors;
valid1 = valid1 || _valid0;
}
if(!valid1){
const err2 = {instancePath:instancePath+"/room",schemaPath:"#/properties/room/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err2];
}
else {
vErrors.push(err2);
}
errors++;
validate18.errors = vErrors;
return false;
}
else {
errors = _errs13;
if(vErrors !== null){
if(_errs13){
vErrors.length = _errs13;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs12 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
else {
validate18.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate18.errors = vErrors;
return errors === 0;
}

export const isQuest = validate19;
const schema20 = {"type":"object","required":["id","title","titleEn","metric","target","points"],"properties":{"id":{"type":"string"},"title":{"type":"string"},"titleEn":{"anyOf":[{"type":"string"},{"type":"null"}]},"metric":{"enum":["add_course","complete_assignment","add_event","check_bus"]},"target":{"type":"integer","minimum":1},"points":{"type":"integer","minimum":1}}};

function validate19(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((data.id === undefined) && (missing0 = "id")) || ((data.title === undefined) && (missing0 = "title"))) || ((data.titleEn === undefined) && (missing0 = "titleEn"))) || ((data.metric === undefined) && (missing0 = "metric"))) || ((data.target === undefined) && (missing0 = "target"))) || ((data.points === undefined) && (missing0 = "points"))){
validate19.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate19.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.title !== undefined){
const _errs3 = errors;
if(typeof data.title !== "string"){
validate19.errors = [{instancePath:instancePath+"/title",schemaPath:"#/properties/title/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.titleEn !== undefined){
let data2 = data.titleEn;
const _errs5 = errors;
const _errs6 = errors;
let valid1 = false;
const _errs7 = errors;
if(typeof data2 !== "string"){
const err0 = {instancePath:instancePath+"/titleEn",schemaPath:"#/properties/titleEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err0];
}
else {
vErrors.push(err0);
}
errors++;
}
var _valid0 = _errs7 === errors;
valid1 = valid1 || _valid0;
if(!valid1){
const _errs9 = errors;
if(data2 !== null){
const err1 = {instancePath:instancePath+"/titleEn",schemaPath:"#/properties/titleEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err1];
}
else {
vErrors.push(err1);
}
errors++;
}
var _valid0 = _errs9 === errors;
valid1 = valid1 || _valid0;
}
if(!valid1){
const err2 = {instancePath:instancePath+"/titleEn",schemaPath:"#/properties/titleEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err2];
}
else {
vErrors.push(err2);
}
errors++;
validate19.errors = vErrors;
return false;
}
else {
errors = _errs6;
if(vErrors !== null){
if(_errs6){
vErrors.length = _errs6;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.metric !== undefined){
let data3 = data.metric;
const _errs11 = errors;
if(!((((data3 === "add_course") || (data3 === "complete_assignment")) || (data3 === "add_event")) || (data3 === "check_bus"))){
validate19.errors = [{instancePath:instancePath+"/metric",schemaPath:"#/properties/metric/enum",keyword:"enum",params:{allowedValues: schema20.properties.metric.enum}}];
return false;
}
var valid0 = _errs11 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.target !== undefined){
let data4 = data.target;
const _errs12 = errors;
if(!(((typeof data4 == "number") && (!(data4 % 1) && !isNaN(data4))) && (isFinite(data4)))){
validate19.errors = [{instancePath:instancePath+"/target",schemaPath:"#/properties/target/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs12){
if((typeof data4 == "number") && (isFinite(data4))){
if(data4 < 1 || isNaN(data4)){
validate19.errors = [{instancePath:instancePath+"/target",schemaPath:"#/properties/target/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
var valid0 = _errs12 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.points !== undefined){
let data5 = data.points;
const _errs14 = errors;
if(!(((typeof data5 == "number") && (!(data5 % 1) && !isNaN(data5))) && (isFinite(data5)))){
validate19.errors = [{instancePath:instancePath+"/points",schemaPath:"#/properties/points/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs14){
if((typeof data5 == "number") && (isFinite(data5))){
if(data5 < 1 || isNaN(data5)){
validate19.errors = [{instancePath:instancePath+"/points",schemaPath:"#/properties/points/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
var valid0 = _errs14 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
else {
validate19.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate19.errors = vErrors;
return errors === 0;
}

export const isRestaurant = validate20;
const schema21 = {"type":"object","required":["id","name","nameEn","lat","lng","cuisine","priceBand","hours","note","noteEn"],"properties":{"id":{"type":"string"},"name":{"type":"string"},"nameEn":{"anyOf":[{"type":"string"},{"type":"null"}]},"lat":{"type":"number"},"lng":{"type":"number"},"cuisine":{"enum":["cafeteria","japanese","ramen","chinese","curry","western","asian","fast_food","cafe","bakery","izakaya","other"]},"priceBand":{"type":"integer","minimum":1,"maximum":3},"hours":{"anyOf":[{"type":"array","items":{"type":"object","required":["day","open","close"],"properties":{"day":{"type":"integer","minimum":1,"maximum":7},"open":{"type":"string","pattern":"^([01]\\d|2[0-3]):[0-5]\\d$"},"close":{"type":"string","pattern":"^([01]\\d|2[0-3]):[0-5]\\d$"}}}},{"type":"null"}]},"note":{"type":"string"},"noteEn":{"anyOf":[{"type":"string"},{"type":"null"}]}}};

function validate20(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((((((data.id === undefined) && (missing0 = "id")) || ((data.name === undefined) && (missing0 = "name"))) || ((data.nameEn === undefined) && (missing0 = "nameEn"))) || ((data.lat === undefined) && (missing0 = "lat"))) || ((data.lng === undefined) && (missing0 = "lng"))) || ((data.cuisine === undefined) && (missing0 = "cuisine"))) || ((data.priceBand === undefined) && (missing0 = "priceBand"))) || ((data.hours === undefined) && (missing0 = "hours"))) || ((data.note === undefined) && (missing0 = "note"))) || ((data.noteEn === undefined) && (missing0 = "noteEn"))){
validate20.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate20.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.name !== undefined){
const _errs3 = errors;
if(typeof data.name !== "string"){
validate20.errors = [{instancePath:instancePath+"/name",schemaPath:"#/properties/name/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.nameEn !== undefined){
let data2 = data.nameEn;
const _errs5 = errors;
const _errs6 = errors;
let valid1 = false;
const _errs7 = errors;
if(typeof data2 !== "string"){
const err0 = {instancePath:instancePath+"/nameEn",schemaPath:"#/properties/nameEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err0];
}
else {
vErrors.push(err0);
}
errors++;
}
var _valid0 = _errs7 === errors;
valid1 = valid1 || _valid0;
if(!valid1){
const _errs9 = errors;
if(data2 !== null){
const err1 = {instancePath:instancePath+"/nameEn",schemaPath:"#/properties/nameEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err1];
}
else {
vErrors.push(err1);
}
errors++;
}
var _valid0 = _errs9 === errors;
valid1 = valid1 || _valid0;
}
if(!valid1){
const err2 = {instancePath:instancePath+"/nameEn",schemaPath:"#/properties/nameEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err2];
}
else {
vErrors.push(err2);
}
errors++;
validate20.errors = vErrors;
return false;
}
else {
errors = _errs6;
if(vErrors !== null){
if(_errs6){
vErrors.length = _errs6;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.lat !== undefined){
let data3 = data.lat;
const _errs11 = errors;
if(!((typeof data3 == "number") && (isFinite(data3)))){
validate20.errors = [{instancePath:instancePath+"/lat",schemaPath:"#/properties/lat/type",keyword:"type",params:{type: "number"}}];
return false;
}
var valid0 = _errs11 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.lng !== undefined){
let data4 = data.lng;
const _errs13 = errors;
if(!((typeof data4 == "number") && (isFinite(data4)))){
validate20.errors = [{instancePath:instancePath+"/lng",schemaPath:"#/properties/lng/type",keyword:"type",params:{type: "number"}}];
return false;
}
var valid0 = _errs13 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.cuisine !== undefined){
let data5 = data.cuisine;
const _errs15 = errors;
if(!((((((((((((data5 === "cafeteria") || (data5 === "japanese")) || (data5 === "ramen")) || (data5 === "chinese")) || (data5 === "curry")) || (data5 === "western")) || (data5 === "asian")) || (data5 === "fast_food")) || (data5 === "cafe")) || (data5 === "bakery")) || (data5 === "izakaya")) || (data5 === "other"))){
validate20.errors = [{instancePath:instancePath+"/cuisine",schemaPath:"#/properties/cuisine/enum",keyword:"enum",params:{allowedValues: schema21.properties.cuisine.enum}}];
return false;
}
var valid0 = _errs15 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.priceBand !== undefined){
let data6 = data.priceBand;
const _errs16 = errors;
if(!(((typeof data6 == "number") && (!(data6 % 1) && !isNaN(data6))) && (isFinite(data6)))){
validate20.errors = [{instancePath:instancePath+"/priceBand",schemaPath:"#/properties/priceBand/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs16){
if((typeof data6 == "number") && (isFinite(data6))){
if(data6 > 3 || isNaN(data6)){
validate20.errors = [{instancePath:instancePath+"/priceBand",schemaPath:"#/properties/priceBand/maximum",keyword:"maximum",params:{comparison: "<=", limit: 3}}];
return false;
}
else {
if(data6 < 1 || isNaN(data6)){
validate20.errors = [{instancePath:instancePath+"/priceBand",schemaPath:"#/properties/priceBand/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
}
var valid0 = _errs16 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.hours !== undefined){
let data7 = data.hours;
const _errs18 = errors;
const _errs19 = errors;
let valid2 = false;
const _errs20 = errors;
if(errors === _errs20){
if(Array.isArray(data7)){
var valid3 = true;
const len0 = data7.length;
for(let i0=0; i0<len0; i0++){
let data8 = data7[i0];
const _errs22 = errors;
if(errors === _errs22){
if(data8 && typeof data8 == "object" && !Array.isArray(data8)){
let missing1;
if((((data8.day === undefined) && (missing1 = "day")) || ((data8.open === undefined) && (missing1 = "open"))) || ((data8.close === undefined) && (missing1 = "close"))){
const err3 = {instancePath:instancePath+"/hours/" + i0,schemaPath:"#/properties/hours/anyOf/0/items/required",keyword:"required",params:{missingProperty: missing1}};
if(vErrors === null){
vErrors = [err3];
}
else {
vErrors.push(err3);
}
errors++;
}
else {
if(data8.day !== undefined){
let data9 = data8.day;
const _errs24 = errors;
if(!(((typeof data9 == "number") && (!(data9 % 1) && !isNaN(data9))) && (isFinite(data9)))){
const err4 = {instancePath:instancePath+"/hours/" + i0+"/day",schemaPath:"#/properties/hours/anyOf/0/items/properties/day/type",keyword:"type",params:{type: "integer"}};
if(vErrors === null){
vErrors = [err4];
}
else {
vErrors.push(err4);
}
errors++;
}
if(errors === _errs24){
if((typeof data9 == "number") && (isFinite(data9))){
if(data9 > 7 || isNaN(data9)){
const err5 = {instancePath:instancePath+"/hours/" + i0+"/day",schemaPath:"#/properties/hours/anyOf/0/items/properties/day/maximum",keyword:"maximum",params:{comparison: "<=", limit: 7}};
if(vErrors === null){
vErrors = [err5];
}
else {
vErrors.push(err5);
}
errors++;
}
else {
if(data9 < 1 || isNaN(data9)){
const err6 = {instancePath:instancePath+"/hours/" + i0+"/day",schemaPath:"#/properties/hours/anyOf/0/items/properties/day/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}};
if(vErrors === null){
vErrors = [err6];
}
else {
vErrors.push(err6);
}
errors++;
}
}
}
}
var valid4 = _errs24 === errors;
}
else {
var valid4 = true;
}
if(valid4){
if(data8.open !== undefined){
let data10 = data8.open;
const _errs26 = errors;
if(errors === _errs26){
if(typeof data10 === "string"){
if(!pattern5.test(data10)){
const err7 = {instancePath:instancePath+"/hours/" + i0+"/open",schemaPath:"#/properties/hours/anyOf/0/items/properties/open/pattern",keyword:"pattern",params:{pattern: "^([01]\\d|2[0-3]):[0-5]\\d$"}};
if(vErrors === null){
vErrors = [err7];
}
else {
vErrors.push(err7);
}
errors++;
}
}
else {
const err8 = {instancePath:instancePath+"/hours/" + i0+"/open",schemaPath:"#/properties/hours/anyOf/0/items/properties/open/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err8];
}
else {
vErrors.push(err8);
}
errors++;
}
}
var valid4 = _errs26 === errors;
}
else {
var valid4 = true;
}
if(valid4){
if(data8.close !== undefined){
let data11 = data8.close;
const _errs28 = errors;
if(errors === _errs28){
if(typeof data11 === "string"){
if(!pattern5.test(data11)){
const err9 = {instancePath:instancePath+"/hours/" + i0+"/close",schemaPath:"#/properties/hours/anyOf/0/items/properties/close/pattern",keyword:"pattern",params:{pattern: "^([01]\\d|2[0-3]):[0-5]\\d$"}};
if(vErrors === null){
vErrors = [err9];
}
else {
vErrors.push(err9);
}
errors++;
}
}
else {
const err10 = {instancePath:instancePath+"/hours/" + i0+"/close",schemaPath:"#/properties/hours/anyOf/0/items/properties/close/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err10];
}
else {
vErrors.push(err10);
}
errors++;
}
}
var valid4 = _errs28 === errors;
}
else {
var valid4 = true;
}
}
}
}
}
else {
const err11 = {instancePath:instancePath+"/hours/" + i0,schemaPath:"#/properties/hours/anyOf/0/items/type",keyword:"type",params:{type: "object"}};
if(vErrors === null){
vErrors = [err11];
}
else {
vErrors.push(err11);
}
errors++;
}
}
var valid3 = _errs22 === errors;
if(!valid3){
break;
}
}
}
else {
const err12 = {instancePath:instancePath+"/hours",schemaPath:"#/properties/hours/anyOf/0/type",keyword:"type",params:{type: "array"}};
if(vErrors === null){
vErrors = [err12];
}
else {
vErrors.push(err12);
}
errors++;
}
}
var _valid1 = _errs20 === errors;
valid2 = valid2 || _valid1;
if(!valid2){
const _errs30 = errors;
if(data7 !== null){
const err13 = {instancePath:instancePath+"/hours",schemaPath:"#/properties/hours/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err13];
}
else {
vErrors.push(err13);
}
errors++;
}
var _valid1 = _errs30 === errors;
valid2 = valid2 || _valid1;
}
if(!valid2){
const err14 = {instancePath:instancePath+"/hours",schemaPath:"#/properties/hours/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err14];
}
else {
vErrors.push(err14);
}
errors++;
validate20.errors = vErrors;
return false;
}
else {
errors = _errs19;
if(vErrors !== null){
if(_errs19){
vErrors.length = _errs19;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs18 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.note !== undefined){
const _errs32 = errors;
if(typeof data.note !== "string"){
validate20.errors = [{instancePath:instancePath+"/note",schemaPath:"#/properties/note/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs32 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.noteEn !== undefined){
let data13 = data.noteEn;
const _errs34 = errors;
const _errs35 = errors;
let valid5 = false;
const _errs36 = errors;
if(typeof data13 !== "string"){
const err15 = {instancePath:instancePath+"/noteEn",schemaPath:"#/properties/noteEn/anyOf/0/type",keyword:"type",params:{type: "string"}};
if(vErrors === null){
vErrors = [err15];
}
else {
vErrors.push(err15);
}
errors++;
}
var _valid2 = _errs36 === errors;
valid5 = valid5 || _valid2;
if(!valid5){
const _errs38 = errors;
if(data13 !== null){
const err16 = {instancePath:instancePath+"/noteEn",schemaPath:"#/properties/noteEn/anyOf/1/type",keyword:"type",params:{type: "null"}};
if(vErrors === null){
vErrors = [err16];
}
else {
vErrors.push(err16);
}
errors++;
}
var _valid2 = _errs38 === errors;
valid5 = valid5 || _valid2;
}
if(!valid5){
const err17 = {instancePath:instancePath+"/noteEn",schemaPath:"#/properties/noteEn/anyOf",keyword:"anyOf",params:{}};
if(vErrors === null){
vErrors = [err17];
}
else {
vErrors.push(err17);
}
errors++;
validate20.errors = vErrors;
return false;
}
else {
errors = _errs35;
if(vErrors !== null){
if(_errs35){
vErrors.length = _errs35;
}
else {
vErrors = null;
}
}
}
var valid0 = _errs34 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate20.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate20.errors = vErrors;
return errors === 0;
}
