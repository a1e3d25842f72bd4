.site {
  position: absolute;
  inset: 0;
  overflow-y: auto;
  background: #d9f4f0;
  color: #16302e;
  font-size: 14px;
  overflow-wrap: anywhere;
}
.site.failed {
  padding: 24px 16px;
  background: #fff;
}
.site h2 {
  margin: 0;
  font-size: 19px;
}
.site small {
  display: block;
  font-size: 11px;
  font-weight: 600;
}
.site .masthead {
  padding: 16px;
  background: #00695f;
  color: #fff;
  font-size: 20px;
  font-weight: 900;
}
.site .box {
  margin: 14px;
  padding: 16px;
  border-radius: 8px;
  background: #fff;
}
.site .row {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
.site .row > :last-child {
  flex: none;
  text-align: right;
}
.site .box .row {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid #d9f4f0;
}
.site input,
.site .action {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-top: 8px;
  padding: 13px;
  border: 1px solid #00695f;
  border-radius: 6px;
  font: inherit;
}
.site .action {
  background: #00695f;
  color: #fff;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.site .links {
  display: flex;
  justify-content: space-evenly;
  margin-bottom: 72px;
}
.site .links a {
  padding: 14px 0;
  color: #00564e;
}
